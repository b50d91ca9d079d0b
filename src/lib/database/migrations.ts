/**
 * `MIGRATIONS[n]` upgrades `PRAGMA user_version` n to n + 1. Never edit a released entry.
 * Times are epoch milliseconds; `folderIds` and `offsetsMin` are JSON arrays.
 */
export const MIGRATIONS = [
  `
  CREATE TABLE places (
    id TEXT PRIMARY KEY NOT NULL,
    lat REAL,
    lng REAL,
    accuracyM REAL,
    label TEXT,
    locality TEXT,
    country TEXT,
    source TEXT NOT NULL,
    updatedAt INTEGER NOT NULL
  );

  CREATE TABLE folders (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
  );

  CREATE TABLE people (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    pronunciation TEXT,
    hook TEXT,
    hookSource TEXT NOT NULL,
    note TEXT,
    photoUri TEXT,
    sketchUri TEXT,
    company TEXT,
    role TEXT,
    meetingContext TEXT,
    birthdayMonth INTEGER,
    birthdayDay INTEGER,
    metAt INTEGER NOT NULL,
    placeId TEXT REFERENCES places (id),
    folderIds TEXT NOT NULL,
    createdOn TEXT NOT NULL,
    contactSaved INTEGER NOT NULL,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
  );
  CREATE INDEX peopleByPlace ON people (placeId);

  CREATE TABLE reminderPlans (
    id TEXT PRIMARY KEY NOT NULL,
    personId TEXT NOT NULL UNIQUE REFERENCES people (id),
    offsetsMin TEXT NOT NULL,
    mode TEXT NOT NULL,
    startedAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
  );

  CREATE TABLE quizStats (
    personId TEXT PRIMARY KEY NOT NULL REFERENCES people (id),
    gotCount INTEGER NOT NULL,
    missedCount INTEGER NOT NULL,
    streak INTEGER NOT NULL,
    lastResult TEXT,
    nextDueAt INTEGER,
    state TEXT NOT NULL,
    updatedAt INTEGER NOT NULL
  );

  CREATE TABLE followUps (
    id TEXT PRIMARY KEY NOT NULL,
    personId TEXT NOT NULL REFERENCES people (id),
    label TEXT NOT NULL,
    dueAt INTEGER NOT NULL,
    hasTime INTEGER NOT NULL,
    state TEXT NOT NULL,
    updatedAt INTEGER NOT NULL
  );
  CREATE INDEX followUpsByPerson ON followUps (personId);

  CREATE TABLE encounters (
    id TEXT PRIMARY KEY NOT NULL,
    personId TEXT NOT NULL REFERENCES people (id),
    metAt INTEGER NOT NULL,
    placeId TEXT REFERENCES places (id),
    note TEXT,
    updatedAt INTEGER NOT NULL
  );
  CREATE INDEX encountersByPerson ON encounters (personId);
  CREATE INDEX encountersByPlace ON encounters (placeId);

  -- Ids of applied native events. They outlive the records, so that a retry changes nothing.
  CREATE TABLE processedEvents (
    id TEXT PRIMARY KEY NOT NULL,
    processedAt INTEGER NOT NULL
  );

  -- Values that must commit together with records.
  CREATE TABLE metadata (
    key TEXT PRIMARY KEY NOT NULL,
    value TEXT NOT NULL
  );
  `,
  `CREATE INDEX peopleByMetAt ON people (metAt DESC)`,
]
