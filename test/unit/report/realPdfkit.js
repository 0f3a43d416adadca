// pdfkit's dependencies use `import.meta`, which Jest's loader cannot run, so Node loads it instead.
jest.mock('pdfkit', () => process.getBuiltinModule('module').createRequire(__filename)('pdfkit'));
