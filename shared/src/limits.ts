/** Every size and count that the app and the server both enforce. */
export const LIMITS = {
  pagesPerNotice: 10,
  pageBytes: 8 * 1024 * 1024,
  pagePixels: 60_000_000,
  pageLongEdge: 2000,
  failuresBeforeManualEntry: 3,
  entriesPerNotice: 1000,
  itemsPerNotice: 5000,
  itemsPerEntry: 400,
  membersPerFamily: 6,
  childrenPerFamily: 20,
  childMaxAgeYears: 18,
  inviteDays: 7,
  familyNameLength: 40,
  childNameLength: 30,
  classNameLength: 40,
  displayNameLength: 40,
  titleLength: 200,
  detailsLength: 4000,
  itemLabelLength: 120,
  doubtsPerEntry: 30,
  rangeDays: 366,
} as const;

/** An entry read with less confidence than this needs a check; exactly this much does not. */
export const SURE_CONFIDENCE = 0.7;
