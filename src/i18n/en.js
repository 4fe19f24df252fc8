export const en = {
  appName: 'Clockpenny',
  nothingToExport: 'Nothing to export',

  tabs: { home: 'Home', history: 'History', summaries: 'Summaries', settings: 'Settings' },
  kinds: { day: 'Day', night: 'Night', mixed: 'Mixed', special: 'Special', custom: 'Custom' },
  days: { monday: 'Monday', sunday: 'Sunday', holiday: 'Holiday' },
  periodKinds: {
    weekly: 'Weekly',
    biweekly: 'Bi-weekly',
    monthly: 'Monthly',
  },

  actions: {
    addShift: 'Add shift',
    addShiftType: 'Add shift type',
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    delete: 'Delete',
    done: 'Done',
    save: 'Save',
  },

  units: {
    hours: '%{hours} h',
    minutes: '%{minutes} min',
    hoursAndMinutes: '%{hours} h %{minutes} min',
    percent: '%{percent}%',
    perHour: '%{rate}/h',
  },

  // These are date-fns format patterns.
  datePatterns: {
    date: 'MMM d, yyyy',
    dayAndDate: 'EEE, MMM d, yyyy',
    dayAndMonth: 'MMM d',
    weekdayAndDay: 'EEE, MMM d',
    month: 'LLLL',
    monthAndYear: 'LLLL yyyy',
    spoken: 'EEEE, MMMM d, yyyy',
    twelveHourTime: 'h:mm a',
  },

  figures: {
    shifts: 'Shifts',
    shiftCount: { one: '1 shift', other: '%{number} shifts' },
    hours: 'Hours',
    worked: 'Worked',
    overtime: 'Overtime',
    regularHours: 'Regular hours',
    overtimeHours: 'Overtime hours',
    totalHours: 'Total hours',
    sundayOrHolidayHours: 'Of which Sunday/holiday',
    pay: 'Pay',
    payBeforeTax: 'Pay before tax',
    none: '—',
  },

  fields: {
    anyDate: 'Any date',
    baseRate: 'Hourly rate',
    biweeklyAnchor: 'Bi-weekly start date',
    currencySymbol: 'Currency symbol',
    date: 'Date',
    defaultRest: 'Usual rest (minutes)',
    endTime: 'End time',
    from: 'From',
    holidayMultiplier: 'Holiday multiplier',
    homePeriod: 'Home period',
    homePeriodHint: 'Home adds up your shifts over this period.',
    interval: 'Hour interval',
    intervalHint: 'Worked time is rounded to the nearest interval.',
    notes: 'Notes',
    notesLength: '%{length} of %{max} characters',
    overtimeRate: 'Overtime rate',
    perHour: '/h',
    rest: 'Rest (minutes)',
    standardHours: 'Standard hours',
    startTime: 'Start time',
    sundayMultiplier: 'Sunday multiplier',
    to: 'To',
    typeName: 'Name',
    usageStatistics: 'Usage statistics',
    usageStatisticsHint: 'Send counts and crash reports. Never your notes, rates or pay.',
    weekStart: 'Week starts on',
  },

  problems: {
    ambiguousDate:
      'The day and the month cannot be told apart in “%{text}”. Write dates like 2027-01-31.',
    ambiguousNumber:
      'The mark in “%{text}” could mean decimals or thousands. Write numbers like 1250.00.',
    blank: 'Fill this in.',
    emptyCell: 'This cell is empty.',
    fileTooLarge: 'This file is too large. A backup can be up to %{max} MB.',
    lineTooLong: 'Line %{line} is too long to be part of a shift backup.',
    nameArchived: 'An archived type has this name. Restore it, or choose another name.',
    nameTaken: 'Another type has this name. Choose a different one.',
    notABackup: 'Not a shift backup file',
    notADate: 'Use a real date, such as 2027-01-31.',
    notAFlag: 'Use true or false.',
    notAnInterval: 'Use one of %{intervals}.',
    notANumber: 'Use digits only, with no letters or symbols.',
    notATime: 'Use a time from 00:00 to 23:59.',
    notUtf8:
      'Not a shift backup file, or not UTF-8 text. From a spreadsheet, save it as CSV UTF-8.',
    notWhole: 'Use a whole number.',
    numberMissing: 'Enter a number.',
    outOfRange: 'Use a number from %{min} to %{max}.',
    overtimePastWorked: 'Overtime cannot be longer than the time worked.',
    rangeBackwards: 'Choose a From date on or before the To date.',
    rangeTooLong: 'Choose a range of %{max} days or fewer.',
    restTooLong: 'Rest must be shorter than the shift: %{max} min at most.',
    strayCells: 'This row has more cells than the header. Put any value with a comma in quotes.',
    thousandsSeparator: 'Leave out any thousands separator, and use “%{decimalMark}” for decimals.',
    tooLong: 'Use %{max} characters or fewer. This has %{length}.',
    tooManyDecimals: 'Use %{decimals} decimals or fewer.',
    tooManyRows: 'This file has too many rows. A backup can have up to %{max}.',
    unclosedQuote: 'A quotation mark on line %{line} is not closed at the end of its cell.',
  },

  failures: {
    delete: 'Could not delete. Nothing was changed. Try again.',
    deleteAll: 'Could not delete everything. Try again to finish.',
    export: 'Could not export the file. Nothing was lost. Try again.',
    import: 'Could not finish the import. Check that your phone has free space, then import again.',
    picker: 'Could not open the picker. Try again.',
    readFile: 'Could not read the file. Nothing was changed. Try again.',
    save: 'Could not save. Check that your phone has free space, then try again.',
  },

  setup: {
    purpose: 'Your shifts, overtime and pay, to the cent.',
    dayPay: 'Your %{type} shift pay',
    dayPayHint: 'Two rates are all you need. Time past the standard hours earns the overtime rate.',
    otherTypes: 'Other shift types',
    otherTypesHint: 'A rate left blank takes the %{type} rate.',
    remove: 'Remove',
  },

  home: {
    current: {
      weekly: 'This week',
      biweekly: 'These two weeks',
      monthly: 'This month',
    },
    empty: 'No shifts yet — add your first one',
    comparison: '%{currentMonth} vs. %{previousMonth}',
    previousMonth: '%{previous} in %{previousMonth}',
    comparisonSpoken:
      '%{label}: %{currentMonth} %{current}, %{previousMonth} %{previous}, change %{change} (%{percent})',
  },

  editor: {
    editTitle: 'Edit shift',
    type: 'Shift type',
    when: 'When',
    details: 'Details',
    endsNextDay: 'Ends next day',
    overlap: 'Overlaps your %{type} shift on %{date}, %{times}',
    rounded: '%{exact} rounded to %{rounded}',
    payAtSavedRates: 'Pay at saved rates',
    fullDayTitle: 'Save a 24 h shift?',
    fullDayMessage: 'It starts and ends at %{time}, so it counts as a full 24 hours.',
    fullDayConfirm: 'Save 24 h',
    oldRates: 'Saved at other rates',
    oldRatesHint: 'This shift keeps the rates it was saved with.',
    atSavedRates: 'At saved rates',
    atCurrentRates: 'At current rates',
    applyCurrentRates: 'Apply current rates',
    keepSavedRates: 'Keep saved rates',
    whichRatesTitle: 'Which rates apply?',
    whichRatesMessage:
      'This shift pays %{savedPay} at its saved rates, or %{currentPay} at the current rates for %{type}.',
    saved: 'Shift saved',
  },

  deleteShift: {
    title: 'Delete this shift?',
    message: '%{date}, %{times}, %{type}. This cannot be undone.',
    done: 'Shift deleted',
  },

  discard: {
    title: 'Discard your changes?',
    message: 'They have not been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },

  history: {
    clear: 'Clear',
    empty: 'No shifts in this range',
    emptyHint: 'Shifts that you add from Home are listed here by their start date.',
    overtime: '%{hours} overtime',
    rowSpoken:
      '%{type} shift on %{date}, from %{start} to %{end}, %{hours} with %{overtime} overtime, %{pay}',
    holidayRowSpoken:
      '%{type} shift on %{date}, a holiday, from %{start} to %{end}, %{hours} with %{overtime} overtime, %{pay}',
  },

  summaries: {
    mode: 'Summary period',
    range: 'Range',
    exportPdf: 'Export PDF',
    empty: 'Nothing to add up yet',
    emptyHint: 'Add a shift from Home, and its period appears here.',
  },

  report: {
    title: 'Shift report',
    page: 'Page %{page} of %{pages}',
    byType: 'Totals by type',
    type: 'Type',
    times: 'Times',
    flags: 'Sunday/holiday',
    total: 'Total',
  },

  settings: {
    shiftTypes: 'Shift types',
    hoursAndPeriods: 'Hours and periods',
    yourData: 'Your data',
    storageText:
      'Your shifts, notes and rates are stored on this device, with no account. Your phone’s own backup may include them.',
  },

  rates: {
    title: 'Rates',
    overtimeAndCurrency: 'Overtime and currency',
    newShiftsOnly: 'New rates apply to new shifts. Saved shifts keep theirs.',
    multipliers: 'Multipliers',
    multipliersHint: 'A shift’s whole pay is multiplied on these days: 2 is double pay.',
    multipliersSummary: 'Sunday ×%{sunday} · Holiday ×%{holiday}',
    saved: 'Rates saved',
  },

  shiftType: {
    editTitle: 'Edit shift type',
    nameAndPay: 'Name and pay',
    summary: '%{rate}/h · overtime after %{hours}',
    saved: 'Shift type saved',
    archiveOrDelete: 'Archive or delete',
    archiveHint: 'An archived type stays on its shifts, but is not offered for new ones.',
    archive: 'Archive',
    archived: 'Archived',
    wasArchived: 'Shift type archived',
    restore: 'Restore',
    wasRestored: 'Shift type restored',
    inUse: 'Saved shifts use this type, so it cannot be deleted.',
    lastActive: 'This is your only active type. Add or restore another one first.',
    deleteTitle: 'Delete this shift type?',
    deleteMessage: 'No saved shift uses %{type}.',
    wasDeleted: 'Shift type deleted',
  },

  backup: {
    title: 'Backup',
    export: 'Export CSV',
    exportHint: 'Every shift, in one file to keep',
    import: 'Import CSV',
    importHint: 'Add the shifts from a backup',
  },

  importPreview: {
    title: 'Import preview',
    hint: 'Only new shifts are added. The ones you have stay as they are.',
    new: 'New',
    duplicates: 'Duplicates',
    invalid: 'Invalid',
    newShifts: 'Shifts to add',
    newTypes: 'Shift types to create',
    mismatch: 'Worth a check',
    mismatchHint:
      'Here the hours or the pay do not follow from the row’s times and rates. They are imported as written.',
    lines: { one: 'Line %{lines}', other: 'Lines %{lines}' },
    more: 'and %{more} more',
    invalidRows: 'Invalid rows',
    invalidRowsHint: 'These are left out. Fix them in the file and import it again to add them.',
    line: 'Line %{line}',
    lineAndColumn: 'Line %{line}, column “%{column}”',
    nothingNew: 'This file has no new shifts to add.',
    confirm: { one: 'Import 1 shift', other: 'Import %{number} shifts' },
    progress: '%{added} of %{total} added',
    cutShort: '%{added} of %{total} added. Import again to add the rest.',
    done: { one: '1 shift imported', other: '%{number} shifts imported' },
  },

  deleteAll: {
    action: 'Delete all data',
    title: 'Delete all data?',
    message: 'Every shift, rate and setting on this phone is deleted for good.',
    prompt: 'Type %{word} to confirm',
    done: 'All data deleted',
  },

  unreadable: {
    title: 'Your data could not be opened',
    message:
      'Nothing has been changed. Close Clockpenny completely and start it again. If that does not help, restart your phone.',
    share: 'Share readable data',
  },

  crash: {
    title: 'Something went wrong',
    message: 'Your saved shifts are safe.',
    retry: 'Try again',
  },
};
