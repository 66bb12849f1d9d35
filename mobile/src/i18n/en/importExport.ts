export const importExport = {
  import: {
    title: 'Bring your tasks with you',
    description:
      'Choose a file from another app or a Nowlane backup. You see what will be added before anything changes.',
    choose: 'Choose a file',
    failed: 'That file could not be imported',
  },
  guides: {
    title: 'How to get the file',
    todoist: {
      name: 'Todoist',
      fileType: 'CSV or ZIP',
      open: 'With a paid Todoist plan, open its Settings in a browser, then Backups, and download the latest.',
      find: 'On any plan, open a project’s three-dot menu there and export it as a CSV file.',
      choose: 'Choose that file here. A ZIP needs no unpacking.',
    },
    tickTick: {
      name: 'TickTick',
      fileType: 'CSV',
      open: 'Open TickTick in a browser and go to Settings. Its phone app makes no backup.',
      find: 'Find the Backup section and generate a backup.',
      choose: 'Choose the downloaded file here.',
    },
    googleTasks: {
      name: 'Google Tasks',
      fileType: 'JSON or ZIP',
      open: 'Open takeout.google.com, choose “Deselect all”, then tick Tasks.',
      find: 'Create the export as a ZIP. Google e-mails you the link to download it.',
      choose: 'Choose that file here. A ZIP needs no unpacking.',
    },
    notion: {
      name: 'Notion',
      fileType: 'CSV',
      open: 'Open the database in Notion and choose Export in its three-dot menu.',
      find: 'Export as “Markdown & CSV” and unpack the download, and any ZIP inside it.',
      choose: 'Choose the CSV file here, then check which column is which.',
    },
  },
  errors: {
    unreadable: 'The file could not be opened. If it is in the cloud, download it first.',
    emptyFile: 'The file is empty. Export it again.',
    fileTooLarge: 'The file holds more than {{megabytes}} MB. Export fewer projects at a time.',
    notUtf8:
      'It is not saved as UTF-8 text. Choose the original export, or save it from your spreadsheet as “CSV UTF-8”.',
    unknownFormat:
      'It does not look like an export of Todoist, TickTick, Google Tasks, Notion or Nowlane. A table needs its row of column names, such as Name and Due, and must be saved as “CSV UTF-8”.',
    malformedCsv:
      'Row {{location}} has a quotation mark without its partner. Fix that row, or export the file again.',
    malformedJson: 'It is not valid JSON. It may be cut off or edited. Export it again.',
    malformedZip: 'The ZIP file is damaged or incomplete. Download it again.',
    unknownArchive:
      'It has no CSV or JSON file inside. If it is a spreadsheet, save it as “CSV UTF-8”. If it holds another ZIP, unpack it first.',
    invalidValue:
      'The entry “{{location}}” is missing or not valid. Fix it, or export the file again.',
    newerVersion: 'This backup is from a newer version of Nowlane. Update the app first.',
  },
  formats: {
    todoist: 'Import from Todoist',
    tickTick: 'Import from TickTick',
    googleTasks: 'Import from Google Tasks',
    notion: 'Import from Notion',
    nowlaneCsv: 'Import from Nowlane',
    backup: 'Restore a backup',
  },
  preview: {
    counts: {
      newTasks_one: 'New task',
      newTasks_other: 'New tasks',
      updatedTasks: 'To update',
      existingTasks: 'Already here',
      subtasks_one: 'Subtask',
      subtasks_other: 'Subtasks',
      projects_one: 'New project',
      projects_other: 'New projects',
      otherRows_one: 'Other item',
      otherRows_other: 'Other items',
    },
    nothingNew: 'There is nothing new to import.',
    samples: 'First tasks',
    repeats: 'Repeats',
    includeCompleted: 'Include completed tasks',
    includeDeleted: 'Bring back deleted tasks',
    includeSettings: 'Restore settings too',
    includeSettingsHint: 'Timer lengths, working hours and the rest',
    dateQuestion: 'Which day is {{text}}?',
    dateQuestionHint:
      'The dates in this file can be read in two ways. Your answer applies to all of them.',
    limits: {
      tasksPerAccount:
        'An account holds up to {{max, number}} tasks, and this import would go past that.',
      projectsPerAccount:
        'An account holds up to {{max, number}} projects, and this import would go past that.',
    },
    start: 'Import',
    startCount_one: 'Import {{count}} task',
    startCount_other: 'Import {{count, number}} tasks',
    progress: 'Importing',
  },
  mapping: {
    title: 'Columns',
    hint: 'Choose the column that holds this.',
    unnamed: 'Column {{number}}',
    fields: {
      title: 'Title',
      date: 'Deadline',
      status: 'Status',
      priority: 'Priority',
      tags: 'Tags',
      notes: 'Notes',
      id: 'ID',
    },
  },
  result: {
    added_one: 'Imported {{count}} task',
    added_other: 'Imported {{count, number}} tasks',
    updated_one: 'Updated {{count}} task',
    updated_other: 'Updated {{count, number}} tasks',
    both: '{{added}}, updated {{count, number}}',
    other: 'Import finished',
    failed: 'The import did not finish, so nothing was changed.',
  },
  warnings: {
    title: 'Worth a look',
    row: 'Row {{rowNumber}} · {{title}}',
    showMore: 'Show more',
    fileSkipped: {
      title: 'Files left out',
      detail:
        'These files in the ZIP are not part of this import. Unpack it to import one by itself.',
    },
    rowSkipped: {
      title: 'Rows left out',
      detail: 'These rows have no title, or are not marked as tasks.',
    },
    abandonedSkipped: {
      title: '“Won’t do” tasks left out',
      detail: 'You had given up on these, so they are not imported.',
    },
    titleFromNotes: {
      title: 'Tasks without a title',
      detail: 'The first line of their text becomes the title.',
    },
    textTooLong: {
      title: 'Long titles or checklists',
      detail: 'What does not fit is kept in the task’s notes.',
    },
    notesTruncated: {
      title: 'Notes cut short',
      detail: 'Notes hold 20,000 characters. The rest stays only in the original.',
    },
    dateUnreadable: {
      title: 'Dates not understood',
      detail: 'The task comes without this date, and the text is kept in its notes.',
    },
    dateAssumed: {
      title: 'Dates without a year',
      detail: 'A day and month get the nearest year. Words like “tomorrow” count from today.',
    },
    repeatUnsupported: {
      title: 'Repeats not understood',
      detail: 'The task comes without a repeat, and the rule is kept in its notes.',
    },
    instancesMerged: {
      title: 'Repeats joined',
      detail: 'Several open copies of a repeating task become one task.',
    },
    valueInNotes: {
      title: 'Details kept in notes',
      detail: 'Nowlane has no matching field for these, so they go into the task’s notes.',
    },
    sectionAsTag: {
      title: 'Sections become tags',
      detail: 'The tasks of each section get its name as a tag. Its description is left out.',
    },
    commentAsTask: {
      title: 'Comments become tasks',
      detail: 'These comments belong to no task, so each becomes one.',
    },
    parentMissing: {
      title: 'Subtasks become tasks',
      detail: 'Their parent task is completed, or is not in the file.',
    },
    subtaskFlattened: {
      title: 'Nested subtasks',
      detail: 'Nowlane has one level of subtasks, so these move up to it.',
    },
    subtaskDetails: {
      title: 'Subtask details kept in notes',
      detail: 'A subtask has only a title. The rest goes into the notes of its task.',
    },
    assigneeRemoved: {
      title: 'Tasks become unassigned',
      detail: 'The person they were assigned to is not in the project here.',
    },
    planRequired: {
      title: 'Waiting for Nowlane Pro',
      detail:
        'These templates and place reminders are left out. Import the file again with Pro to add them.',
    },
    inboxSkipped: {
      title: 'Past notifications left out',
      detail: 'They stay readable in the backup file.',
    },
  },
  export: {
    title: 'Export',
    json: { title: 'Full backup', subtitle: 'Everything, as a JSON file that Nowlane can restore' },
    csv: {
      title: 'Spreadsheet',
      subtitle: 'Your tasks, as a CSV file for Excel, Numbers or Sheets',
    },
    failed: 'The export could not be saved. Check your free space and try again.',
  },
  footer: 'Import and export are free, and work offline.',
} as const;
