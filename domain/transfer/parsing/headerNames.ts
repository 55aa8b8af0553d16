// The usual English and Spanish names of each column.

import { createLookup } from '@/domain/transfer/parsing/vocabulary';
import type { TImportField } from '@/domain/transfer/types';

/** The field of a `name`, `secondLastName` or `status` column depends on the other columns or on its cells. */
export type THeaderMeaning = TImportField | 'name' | 'secondLastName' | 'status';

export const lookUpEnglishHeader = createLookup<THeaderMeaning>({
    firstName:
        'first name, first names, first, given name, given names, given, forename, forenames, f name, christian name, name first, legal first name',
    lastName: 'last name, last names, last, surname, surnames, family name, family, l name, name last, legal last name',
    fullName: `full name, patient, client, legal name, first last, last first, first and last name, last name first name,
        first name last name, name and surname`,
    name: 'name, names',
    dob: 'date of birth, dob, birth date, birthday, born, born on, birth, date birth, day of birth, b date, birth dt, date born',
    sex: 'sex, gender, sex at birth, birth sex, legal sex, sex assigned at birth, administrative gender, sex gender, gender sex, m f',
    phone: `phone, phones, phone number, phone no, phone num, telephone, telephone number, telephone no, tel, tel no, mobile,
        mobile phone, mobile number, mobile no, mobile phone number, cell, cell phone, cell number, cell phone number,
        home phone, work phone, primary phone, contact number, contact no, contact phone`,
    notes: 'notes, note, comments, comment, remarks, observations, clinical notes',
    allergies: 'allergies, allergy, known allergies, drug allergies',
    conditions: `conditions, condition, medical conditions, diagnosis, diagnoses, primary diagnosis, secondary diagnosis, dx,
        problems, problem list, medical history`,
    medications: 'medications, medication, meds, medicines, medicine, current medications, current meds, prescriptions',
    preferredLanguage: 'language, preferred language, primary language',
    textSize: 'text size',
    isCalmMode: 'calm mode',
    deceased: 'deceased, is deceased, dead, died, death, death date, date of death, dod, deceased date, date deceased',
    status: 'status, vital status',
    exportedId: 'kenwell id',
});

export const lookUpSpanishHeader = createLookup<THeaderMeaning>({
    firstName: 'primer nombre, nombre de pila',
    lastName: 'apellido, apellidos, primer apellido, 1er apellido, apellido paterno, ap paterno, apellido 1',
    secondLastName: 'segundo apellido, 2o apellido, 2do apellido, apellido materno, ap materno, apellido 2',
    fullName: `nombre completo, paciente, cliente, nombre y apellido, nombre y apellidos, nombres y apellidos,
        apellido y nombre, apellidos y nombre, apellidos y nombres, apellido nombre, apellidos nombre, apellidos nombres`,
    name: 'nombre, nombres',
    dob: `fecha de nacimiento, fecha nacimiento, nacimiento, fecha de nac, fecha nac, f nac, fec nac, f nacimiento,
        f de nacimiento, f de nac, fdn, cumpleaños`,
    sex: 'sexo, género, h m',
    phone: `teléfono, teléfonos, número de teléfono, no de teléfono, teléfono de contacto, teléfono móvil, teléfono celular,
        teléfono fijo, móvil, celular, número de celular, cel, telf, tfno, tlf, fono`,
    notes: 'notas, nota, observaciones, comentarios, comentario',
    allergies: 'alergias, alergia',
    conditions: `afecciones, condiciones, condición, condiciones médicas, diagnóstico, diagnósticos, enfermedades,
        padecimientos, patologías, antecedentes`,
    medications: 'medicamentos, medicamento, medicación, medicaciones, medicación actual, medicinas, fármacos',
    preferredLanguage: 'idioma, idioma preferido, lengua',
    textSize: 'tamaño del texto, tamaño de texto',
    isCalmMode: 'modo tranquilo',
    deceased: `fallecido, fallecida, fallecido a, fallecimiento, defunción, fecha de fallecimiento, fecha fallecimiento,
        fecha de defunción, fecha defunción, fecha de muerte`,
    status: 'estado, estatus',
});
