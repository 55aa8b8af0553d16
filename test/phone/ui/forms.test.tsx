// The phone implementations of the form parts: the system date picker, Android's Back, and the sheet.

import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { z } from 'zod';

import { PatientUiProvider } from '@/components/shell/PatientUiProvider';
import { UiProvider } from '@/components/shell/UiProvider';
import { FormDateField, FormTagField, FormTextField, FormTimeField } from '@/components/ui/form/FormFields';
import { FormSheet } from '@/components/ui/form/FormSheet';
import { SheetFrame } from '@/components/ui/overlay/SheetFrame';
import { calendarDateField, nameField } from '@/domain/validation/fields';
import { useAppForm } from '@/hooks/forms/useAppForm';

jest.mock('@react-native-community/datetimepicker', () => ({ __esModule: true, default: () => null }));

const schema = z.object({ name: nameField, date: calendarDateField, time: z.string(), tags: z.array(nameField) });
const defaultValues = { name: 'Ana', date: '2027-01-08', time: '09:00', tags: [] };

function VisitSheet({ onSubmit, onClose }) {
    const form = useAppForm({ schema, defaultValues });
    return (
        <FormSheet title="Visit" form={form} onSubmit={onSubmit} onClose={onClose}>
            <FormTextField control={form.control} name="name" label="Name" />
            <FormDateField control={form.control} name="date" label="Date" />
            <FormTimeField control={form.control} name="time" label="Time" />
            <FormTagField control={form.control} name="tags" label="Tags" />
        </FormSheet>
    );
}

async function renderSheet({ onSubmit = jest.fn(), language = 'en' } = {}) {
    const onClose = jest.fn();
    render(
        <UiProvider>
            <PatientUiProvider language={language} textSize="large">
                <VisitSheet onSubmit={onSubmit} onClose={onClose} />
            </PatientUiProvider>
        </UiProvider>,
    );
    await screen.findByLabelText('Name');
    return { onSubmit, onClose };
}

async function pressButton(name) {
    const button = await screen.findByRole('button', { name });
    await act(async () => fireEvent.press(button));
}

async function typeText(label, text) {
    await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

async function pickInSystemPicker(date) {
    await act(async () => screen.UNSAFE_getByType(DateTimePicker).props.onChange({ type: 'set' }, date));
    if (Platform.OS === 'ios') {
        await pressButton('Done');
    }
}

test('a date from the system picker is saved as its local calendar date', async () => {
    const { onSubmit } = await renderSheet();
    await pressButton('Open calendar');
    await pickInSystemPicker(new Date(2016, 2, 1, 23, 30));
    await pressButton('Save');

    expect(onSubmit).toHaveBeenCalledWith({ ...defaultValues, date: '2016-03-01' });
});

test('the calendar allows dates before 1970', async () => {
    await renderSheet();
    await pressButton('Open calendar');

    expect(screen.UNSAFE_getByType(DateTimePicker).props.minimumDate.getFullYear()).toBe(1900);
});

test('a time from the system picker is saved as HH:mm', async () => {
    const { onSubmit } = await renderSheet();
    await pressButton(/^Time/);
    await pickInSystemPicker(new Date(2024, 0, 10, 14, 5));
    await pressButton('Save');

    expect(onSubmit).toHaveBeenCalledWith({ ...defaultValues, time: '14:05' });
});

test('a typed date that does not exist is refused beside its field', async () => {
    const { onSubmit } = await renderSheet();
    await typeText('Date', '02302027');
    await pressButton('Save');

    expect(screen.getByHintText('Enter a real date, with a four-digit year.')).toBe(screen.getByLabelText('Date'));
    expect(onSubmit).not.toHaveBeenCalled();
});

test('a tag that was typed but not entered is saved', async () => {
    const { onSubmit } = await renderSheet();
    await typeText('Tags', 'worry, Worry, poor sleep');
    await pressButton('Save');

    expect(onSubmit).toHaveBeenCalledWith({ ...defaultValues, tags: ['worry', 'poor sleep'] });
});

test('a failed save is shown and leaves the sheet open', async () => {
    const { onClose } = await renderSheet({ onSubmit: jest.fn().mockRejectedValue(new Error('Storage is full.')) });
    await pressButton('Save');

    expect(screen.getByText(/This wasn't saved/)).toBeOnTheScreen();
    expect(onClose).not.toHaveBeenCalled();
});

test('a save does not render the fields again', async () => {
    await renderSheet();
    const previousProps = screen.getByLabelText('Name').props;
    await pressButton('Save');

    expect(screen.getByLabelText('Name').props === previousProps).toBe(true);
});

test("a save does not render the sheet's frame again", async () => {
    await renderSheet();
    await typeText('Name', 'Anabel');
    const previousProps = screen.UNSAFE_getByType(SheetFrame).props;
    await pressButton('Save');

    expect(screen.UNSAFE_getByType(SheetFrame).props === previousProps).toBe(true);
});

test('the hardware Back button closes a changed form only after confirmation', async () => {
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    const { onClose } = await renderSheet();
    await typeText('Name', 'Anabel');
    await act(async () => addBackListener.mock.lastCall[1]());
    expect(onClose).not.toHaveBeenCalled();

    await pressButton('Discard');
    await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
});

test("a sheet in Patient mode uses the patient's language", async () => {
    await renderSheet({ language: 'es' });

    expect(screen.getByRole('button', { name: 'Guardar' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Date')).toHaveDisplayValue('08/01/2027');
});
