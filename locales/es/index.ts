// The Spanish interface text, one namespace a subject.

import activities from './activities.json';
import appointments from './appointments.json';
import assessments from './assessments.json';
import assignments from './assignments.json';
import auth from './auth.json';
import common from './common.json';
import disorders from './disorders.json';
import history from './history.json';
import home from './home.json';
import lock from './lock.json';
import media from './media.json';
import patientMode from './patientMode.json';
import patients from './patients.json';
import print from './print.json';
import programmes from './programmes.json';
import questionnaires from './questionnaires.json';
import resources from './resources.json';
import settings from './settings.json';
import shell from './shell.json';
import starter from './starter.json';
import sync from './sync.json';
import teachBack from './teachBack.json';
import transfer from './transfer.json';
import updates from './updates.json';
import validation from './validation.json';

export const es = {
    activities,
    appointments,
    assessments,
    assignments,
    auth,
    common,
    disorders,
    history,
    home,
    lock,
    media,
    patientMode,
    patients,
    print,
    programmes,
    questionnaires,
    resources,
    settings,
    shell,
    starter,
    sync,
    teachBack,
    transfer,
    updates,
    validation,
};
