// The starter library and the resource editor on a phone.

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { TextField } from '@/components/ui/fields/TextField';
import { fillField, launchSignedInApp, pressButton } from '@/test/phone/support/testPhone';

jest.mock('@/components/ui/fields/TextField', () => ({
    TextField: jest.fn(jest.requireActual('@/components/ui/fields/TextField').TextField),
}));

async function openQuizEditor() {
    const { phone, clinician } = await launchSignedInApp();
    const quiz = await clinician.seedRecords((seed) => seed.addQuiz(seed.addDisorder()));
    await phone.restartApp(`/resources/${quiz.id}/edit`);
    await screen.findByDisplayValue('Sample question 2');
    return clinician;
}

async function openNewResourceEditor(formatName: string) {
    const { phone, clinician } = await launchSignedInApp();
    const disorder = await clinician.seedRecords((seed) => seed.addDisorder());
    await phone.restartApp(`/disorders/${disorder.id}`);
    await pressButton('Add resource');
    fireEvent.press(await screen.findByRole('radio', { name: formatName }));
    return clinician;
}

test('a starter topic is added from the empty Disorder tab', async () => {
    await launchSignedInApp();
    fireEvent.press(screen.getByRole('tab', { name: 'Disorder' }));

    await pressButton('Browse the starter library');
    await pressButton('Add Generalized anxiety');
    await pressButton('Added: open Generalized anxiety');

    expect(await screen.findByText('Generalized anxiety disorder')).toBeOnTheScreen();
    expect(screen.getByText('GAD-7')).toBeOnTheScreen();
});

test('"Add all" adds only the topics that match the search', async () => {
    const { phone, clinician } = await launchSignedInApp();
    await phone.restartApp('/library');
    await fillField('Search topics', 'migraine');

    await pressButton('Add all');

    await waitFor(async () => expect(await clinician.fetchRecords('disorders')).toMatchObject([{ name: 'Migraine' }]));
});

test('a reference summary is tagged as English for screen readers', async () => {
    const { phone, clinician } = await launchSignedInApp();
    const disorder = await clinician.seedRecords((seed) => seed.addDisorder({ code: 'F41.1' }));

    await phone.restartApp(`/disorders/${disorder.id}`);

    expect(await screen.findByText('Generalized anxiety disorder')).toHaveProp('accessibilityLanguage', 'en');
});

test("an untranslated quiz's options are tagged with its own language for screen readers", async () => {
    const { phone, clinician } = await launchSignedInApp();
    const quiz = await clinician.seedRecords((seed) => seed.addQuiz(seed.addDisorder(), { language: 'es' }));

    await phone.restartApp(`/resources/${quiz.id}`);

    expect(await screen.findByRole('radio', { name: 'Right answer' })).toHaveProp('accessibilityLanguage', 'es');
});

test('typing in a quiz re-renders only the edited field', async () => {
    await openQuizEditor();
    jest.mocked(TextField).mockClear();

    fireEvent.changeText(screen.getByDisplayValue('Sample question 2'), 'Reworded');

    await screen.findByDisplayValue('Reworded');
    const renderedLabels = jest.mocked(TextField).mock.calls.map(([props]) => props.label);
    expect(new Set(renderedLabels)).toEqual(new Set(['Question 2']));
});

test("the keyboard's Next key adds an option", async () => {
    const clinician = await openQuizEditor();

    fireEvent(screen.getAllByLabelText('Option 2')[0], 'submitEditing');
    await fillField('Option 3', 'Not sure');
    await pressButton('Save');

    await waitFor(async () => {
        const questions = await clinician.fetchRecords('questions');
        expect(questions.find(({ order }) => order === 0).options).toEqual([
            'Right answer',
            'Wrong answer',
            'Not sure',
        ]);
    });
});

test('a questionnaire takes its title from the chosen instrument', async () => {
    const clinician = await openNewResourceEditor('Questionnaire');

    fireEvent.press(await screen.findByRole('radio', { name: /GAD-7/ }));
    await pressButton('Save');

    await waitFor(async () =>
        expect(await clinician.fetchRecords('resources')).toMatchObject([{ title: 'GAD-7', instrumentId: 'gad-7' }]),
    );
});

test("an exercise's missing step is reported until it is typed", async () => {
    const clinician = await openNewResourceEditor('Exercise');
    await fillField('Title', 'Slow breathing');
    await pressButton('Save');
    await screen.findByText('This is required.');

    fireEvent.changeText(screen.getByHintText('This is required.'), 'Breathe in');

    await waitFor(() => expect(screen.queryByText('This is required.')).not.toBeOnTheScreen());
    await pressButton('Save');
    await waitFor(async () =>
        expect(await clinician.fetchRecords('exerciseSteps')).toMatchObject([{ text: 'Breathe in' }]),
    );
});

test('a resource is deleted from its menu, and Undo restores it', async () => {
    const { phone, clinician } = await launchSignedInApp();
    const quiz = await clinician.seedRecords((seed) => seed.addQuiz(seed.addDisorder()));
    await phone.restartApp(`/disorders/${quiz.disorderId}`);

    await pressButton('More actions: Anxiety basics');
    await pressButton('Delete');
    await screen.findByText('Delete “Anxiety basics”?');
    await pressButton('Delete');

    expect(await screen.findByText(/^No resources yet/)).toBeOnTheScreen();
    await pressButton('Undo');
    expect(await screen.findByText('Anxiety basics')).toBeOnTheScreen();
});
