export const recovery = {
  causes: {
    newerSchema: {
      title: 'Update the app',
      message: 'Your data was saved by a newer version of this app. It is untouched, and opens once you update.',
    },
    migrationFailed: {
      title: "The update didn't finish",
      message: 'Your data is as it was before the update. Free up some storage, then try again.',
    },
    damagedFile: {
      title: 'Your data file is damaged',
      message: 'Nothing has been deleted. Keep a copy of the file, then start again and restore your last backup.',
    },
    openFailed: {
      title: "Your data couldn't be opened",
      message: 'Nothing has been deleted. Free up some storage or restart your phone, then try again.',
    },
    renderFailed: {
      title: 'Something went wrong',
      message: "This screen couldn't be shown. Everything you saved is still there.",
    },
  },
  backToHome: 'Back to Home',
  retryFailed: "That didn't work",
  shareFile: 'Share the data file',
  shareFailed: "Couldn't share the file",
  details: 'Details: {{message}}',
  startAgain: {
    action: 'Start again',
    title: 'Start again with no data?',
    message:
      'The old file is set aside on this phone, but the app can no longer open or share it. Share it first to keep a copy. You can then restore a backup in Settings.',
    confirm: 'Set aside and start again',
    failed: "Couldn't set the file aside",
  },
} as const;
