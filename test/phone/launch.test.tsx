// Signing in, and what the app keeps on the phone between launches.

import { screen, waitFor } from '@testing-library/react-native';

import { launchSignedInApp, TestPhone } from '@/test/phone/support/testPhone';

function findStoredPatient(phone, patientId) {
    return phone.services.sessionStore.state.getState().clinicianServices?.store.getRecord('patients', patientId);
}

test('a clinician signs in with an e-mailed code and reaches Home', async () => {
    const phone = new TestPhone();
    const clinician = await phone.createClinician();
    await phone.launchApp();

    await phone.submitSignIn(clinician.email);

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
    expect(screen).toHavePathname('/');
});

test('a synced record is decrypted from storage after a restart with no network', async () => {
    const { phone, clinician } = await launchSignedInApp();
    const patient = await clinician.seedRecords((seed) => seed.addPatient({ lastName: 'Nguyễn' }));
    await waitFor(() => expect(findStoredPatient(phone, patient.id)).toBeDefined());

    await phone.setOnline(false);
    await phone.restartApp();

    await waitFor(() => expect(findStoredPatient(phone, patient.id)?.lastName).toBe('Nguyễn'));
});
