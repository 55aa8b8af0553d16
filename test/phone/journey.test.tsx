// The main job on a phone, through the screens alone: from the first sign-in to a quiz result on the server.

import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { enterPin, fillField, pressButton, TestPhone } from '@/test/phone/support/testPhone';

const PIN = '2468';
const JOURNEY_TIMEOUT_MS = 300_000;

async function pressControl(role, name) {
    await fireEventAsync.press(await screen.findByRole(role, { name }));
}

async function setUpAccount(phone) {
    await phone.submitSignIn('ada@clinic.example');
    await fillField('Display name', 'Dr. Ada Reyes');
    await pressButton('Continue');
    await fillField('Choose a 4-digit PIN', PIN);
    await fillField('Repeat the PIN', PIN);
}

async function addPatient() {
    await pressButton('Add patient');
    await fillField('First name', 'Lucía');
    await fillField('Last name', 'Vega');
    await fillField('Date of birth', '1984-06-09');
    await pressButton('Save');
    await screen.findByRole('button', { name: 'Start Patient mode' });
    await pressButton('Back');
}

async function createDisorderWithQuiz() {
    await pressControl('tab', 'Disorder');
    await pressButton('New disorder');
    await fillField('Name', 'Asthma');
    await fillField('Category', 'Lungs');
    await pressButton('Save');
    await pressButton('Add resource');
    await fillField('Title', 'Asthma basics');
    // The question's group and its prompt field share this label.
    await fireEventAsync.changeText(screen.getAllByLabelText('Question 1').at(-1), 'What helps in an attack?');
    await fillField('Option 1', 'An inhaler');
    await fillField('Option 2', 'Lying down');
    await pressControl('radio', 'Correct answer: Option 1');
    await pressButton('Save');
    await screen.findByRole('button', { name: 'Assign to patient' });
    await pressButton('Back');
}

async function assignDisorderAndQuiz() {
    await pressControl('tab', 'Home');
    await pressButton('Lucía Vega');
    await pressButton('Add disorder');
    await pressControl('radio', 'Asthma');
    await pressButton('Assign activity/resource');
    await pressControl('checkbox', 'Asthma basics');
    await pressButton(/^Assign 1/);
}

async function takeQuiz() {
    await pressButton('Start Patient mode');
    await pressButton('Start: Asthma basics');
    await pressControl('radio', 'An inhaler');
    await pressButton('Check answer');
    expect(screen.getByText('1 point')).toBeOnTheScreen();
    expect(screen.getByText('Streak 1')).toBeOnTheScreen();
    await pressButton('See my score');
    expect(screen.getByRole('heading', { name: 'Gold badge' })).toBeOnTheScreen();
    await pressButton('Done');
}

test(
    'a new clinician teaches a patient, and the result reaches Home and the server',
    async () => {
        const phone = new TestPhone();
        await phone.launchApp();

        await setUpAccount(phone);
        await addPatient();
        await createDisorderWithQuiz();
        await assignDisorderAndQuiz();
        await takeQuiz();
        await pressButton('Exit Patient mode');
        await enterPin(PIN);

        expect(await screen.findByLabelText('1 completed assignment')).toBeOnTheScreen();
        await waitFor(async () => {
            const { data } = await phone.services.http.get('/sync', { params: { since: 0 } });
            expect(data.changes.activityResults).toMatchObject([{ scorePct: 100, passed: true }]);
        });
    },
    JOURNEY_TIMEOUT_MS,
);
