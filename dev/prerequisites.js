import which from 'which';

const TOOLS = {
  firebase: {commands: ['firebase'], name: 'the Firebase CLI (npm package firebase-tools, 14.x)'},
  java: {commands: ['java'], name: 'Java 17 or later, for the Firestore emulator'},
  chromium: {
    commands: [process.env.CHROMIUM_PATH, 'chromium', 'chromium-browser', 'google-chrome'],
    name: 'Chromium (on PATH, or named by CHROMIUM_PATH)',
  },
  ezdxf: {commands: ['ezdxf'], name: 'ezdxf'},
  gdal: {commands: ['ogr2ogr'], name: 'GDAL'},
  poppler: {commands: ['pdftotext'], name: 'Poppler'},
};

/** The programs that tests read the app's files back with. Only CI insists on them. */
export const READERS = ['ezdxf', 'gdal', 'poppler'];

export const pathOf = (tool) =>
  TOOLS[tool].commands
    .map((command) => command && which.sync(command, {nothrow: true}))
    .find(Boolean);

/** Ends the process with a list of the tools that are not installed, if there are any. */
export const requireTools = (...tools) => {
  const missing = tools.filter((tool) => !pathOf(tool)).map((tool) => TOOLS[tool].name);
  if (missing.length === 0) return;
  console.error(['Install these first:', ...missing].join('\n  - '));
  process.exit(1);
};
