export const en = {
  appName: 'Clockpenny',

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
    shiftCount: { one: '1 shift', other: '%{count} shifts' },
    hours: 'Hours',
    worked: 'Worked',
    overtime: 'Overtime',
    regularHours: 'Regular hours',
    overtimeHours: 'Overtime hours',
    totalHours: 'Total hours',
    sundayOrHolidayHours: 'Of which Sunday/holiday',
    pay: 'Pay',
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
    weekStart: 'Week starts on',
  },

  problems: {
    blank: 'Fill this in.',
    nameArchived: 'An archived type has this name. Restore it, or choose another name.',
    nameTaken: 'Another type has this name. Choose a different one.',
    notADate: 'Use a real date, such as 2027-01-31.',
    notANumber: 'Use digits only, with no letters or symbols.',
    notWhole: 'Use a whole number.',
    numberMissing: 'Enter a number.',
    outOfRange: 'Use a number from %{min} to %{max}.',
    rangeBackwards: 'Choose a From date on or before the To date.',
    rangeTooLong: 'Choose a range of %{max} days or fewer.',
    restTooLong: 'Rest must be shorter than the shift: %{max} min at most.',
    thousandsSeparator: 'Leave out any thousands separator, and use “%{decimalMark}” for decimals.',
    tooLong: 'Use %{max} characters or fewer. This has %{length}.',
    tooManyDecimals: 'Use %{decimals} decimals or fewer.',
  },

  failures: {
    delete: 'Could not delete. Nothing was changed. Try again.',
    deleteAll: 'Could not delete everything. Try again to finish.',
    export: 'Could not export the file. Nothing was lost. Try again.',
    picker: 'Could not open the picker. Try again.',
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
    empty: 'Nothing to add up yet',
    emptyHint: 'Add a shift from Home, and its period appears here.',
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
