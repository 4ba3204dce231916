const OF_PATIENT = 'patientId TEXT NOT NULL REFERENCES patient ON DELETE CASCADE';
const OF_VISIT = 'visitId TEXT NOT NULL REFERENCES visit ON DELETE CASCADE';
const VISIT_LINK = 'TEXT REFERENCES visit ON DELETE SET NULL';
const ONE_EYE = "eye TEXT NOT NULL CHECK (eye IN ('OD', 'OS'))";

/**
 * Each entry takes the database up one `user_version`. A released entry is never edited: add another.
 * Columns named `…Key` hold folded text for search, and are derived in `rows.ts`.
 */
export const MIGRATIONS: readonly string[] = [
  `CREATE TABLE patient (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    dob TEXT NOT NULL,
    sex TEXT NOT NULL,
    mrn TEXT,
    relation TEXT,
    diagnoses TEXT NOT NULL,
    allergies TEXT NOT NULL,
    familyHistory TEXT NOT NULL,
    riskFactors TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    nameKey TEXT NOT NULL,
    searchKey TEXT NOT NULL,
    diagnosesKey TEXT NOT NULL,
    riskFactorsKey TEXT NOT NULL
  ) STRICT;
  CREATE INDEX patient_by_name ON patient (nameKey, id, searchKey);
  CREATE INDEX patient_by_mrn ON patient (mrn COLLATE NOCASE) WHERE mrn IS NOT NULL;
  CREATE INDEX patient_by_relation ON patient (relation) WHERE relation IS NOT NULL;
  CREATE UNIQUE INDEX patient_only_one_me ON patient (relation) WHERE relation = 'Me';

  CREATE TABLE visit (
    id TEXT PRIMARY KEY,
    ${OF_PATIENT},
    date TEXT NOT NULL,
    time TEXT,
    type TEXT NOT NULL,
    nextReview TEXT,
    reviewCleared INTEGER NOT NULL,
    createdAt TEXT NOT NULL,
    complaint TEXT NOT NULL,
    anteriorSegment TEXT NOT NULL,
    fundus TEXT NOT NULL,
    assessment TEXT NOT NULL,
    plan TEXT NOT NULL
  ) STRICT;
  CREATE INDEX visit_by_patient ON visit (patientId, date, type);
  CREATE INDEX visit_by_review ON visit (nextReview, patientId) WHERE nextReview IS NOT NULL AND reviewCleared = 0;

  CREATE TABLE measurement (
    id TEXT PRIMARY KEY,
    ${OF_VISIT},
    ${OF_PATIENT},
    date TEXT NOT NULL,
    ${ONE_EYE},
    kind TEXT NOT NULL,
    value REAL NOT NULL,
    vaText TEXT,
    vaNotation TEXT,
    corrected INTEGER NOT NULL,
    pinhole INTEGER NOT NULL,
    iopMethod TEXT,
    CHECK (kind = 'VA' AND value BETWEEN -0.3 AND 3 OR kind = 'IOP' AND value BETWEEN 0 AND 80)
  ) STRICT;
  CREATE INDEX measurement_by_visit ON measurement (visitId, eye, kind, pinhole, value, corrected DESC);
  CREATE INDEX measurement_by_patient ON measurement (patientId, kind, value);

  CREATE TABLE symptom (
    id TEXT PRIMARY KEY,
    ${OF_VISIT},
    eye TEXT NOT NULL CHECK (eye IN ('OD', 'OS', 'OU')),
    name TEXT NOT NULL,
    severity INTEGER NOT NULL CHECK (severity BETWEEN 0 AND 10)
  ) STRICT;
  CREATE INDEX symptom_by_visit ON symptom (visitId);

  CREATE TABLE target (
    id TEXT PRIMARY KEY,
    ${OF_PATIENT},
    ${ONE_EYE},
    date TEXT NOT NULL,
    value REAL NOT NULL CHECK (value BETWEEN 0 AND 80)
  ) STRICT;
  CREATE INDEX target_by_patient ON target (patientId, date);

  CREATE TABLE medication (
    id TEXT PRIMARY KEY,
    ${OF_PATIENT},
    name TEXT NOT NULL,
    rxcui TEXT,
    route TEXT NOT NULL,
    eye TEXT NOT NULL CHECK (eye IN ('OD', 'OS', 'OU', 'none')),
    dose TEXT NOT NULL,
    frequency TEXT NOT NULL,
    start TEXT NOT NULL,
    stop TEXT CHECK (stop >= start),
    drugKey TEXT NOT NULL,
    notes TEXT NOT NULL
  ) STRICT;
  CREATE INDEX medication_by_patient ON medication (patientId, start);

  CREATE TABLE procedure (
    id TEXT PRIMARY KEY,
    ${OF_PATIENT},
    date TEXT NOT NULL,
    ${ONE_EYE},
    type TEXT NOT NULL,
    drug TEXT NOT NULL,
    role TEXT,
    anaesthesia TEXT NOT NULL,
    complications TEXT NOT NULL,
    preVisitId ${VISIT_LINK},
    postVisitId ${VISIT_LINK} CHECK (postVisitId <> preVisitId),
    typeKey TEXT NOT NULL,
    drugKey TEXT NOT NULL,
    outcome TEXT NOT NULL
  ) STRICT;
  CREATE INDEX procedure_by_patient ON procedure (patientId, date, eye, typeKey);
  CREATE INDEX procedure_by_date ON procedure (date);
  CREATE INDEX procedure_by_type ON procedure (typeKey, date);
  CREATE INDEX procedure_by_pre_visit ON procedure (preVisitId) WHERE preVisitId IS NOT NULL;
  CREATE INDEX procedure_by_post_visit ON procedure (postVisitId) WHERE postVisitId IS NOT NULL;

  CREATE TABLE drawing (
    id TEXT PRIMARY KEY,
    ${OF_PATIENT},
    visitId ${VISIT_LINK},
    template TEXT NOT NULL,
    ${ONE_EYE},
    previewPath TEXT NOT NULL,
    date TEXT NOT NULL,
    strokes TEXT NOT NULL
  ) STRICT;
  CREATE INDEX drawing_by_patient ON drawing (patientId, date);
  CREATE INDEX drawing_by_visit ON drawing (visitId);

  CREATE TABLE annotation (
    id TEXT PRIMARY KEY,
    ${OF_PATIENT},
    visitId ${VISIT_LINK},
    category TEXT NOT NULL,
    date TEXT NOT NULL,
    text TEXT NOT NULL
  ) STRICT;
  CREATE INDEX annotation_by_patient ON annotation (patientId, date);
  CREATE INDEX annotation_by_visit ON annotation (visitId);

  CREATE TABLE savedQuery (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    logic TEXT NOT NULL CHECK (logic IN ('AND', 'OR')),
    conditions TEXT NOT NULL
  ) STRICT;

  CREATE TABLE draft (
    id TEXT PRIMARY KEY,
    ${OF_PATIENT},
    visitId TEXT REFERENCES visit ON DELETE CASCADE,
    form TEXT NOT NULL
  ) STRICT;`,
];
