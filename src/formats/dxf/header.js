import iconv from 'iconv-lite';

const FIRST_UTF8_VERSION = 'AC1021';

/** On offer for a file that names the wrong code page, or none. */
export const CODE_PAGES = ['CP949', 'UTF-8', 'CP1252', 'CP1250', 'CP1251', 'CP932', 'CP936'];

const UNITS_BY_CODE = {1: 'in', 2: 'ft', 4: 'mm', 5: 'cm', 6: 'm', 7: 'km', 21: 'usft'};

/** A key of DRAWING_UNITS, or null. Templates often leave this wrong, so the user confirms it. */
export const declaredUnits = ({header}) => UNITS_BY_CODE[Number(header.get('$INSUNITS'))] ?? null;

/** From R2007 a DXF is UTF-8, whatever code page it names. */
export const isUnicode = ({header, markedUtf8}) =>
  markedUtf8 || header.get('$ACADVER') >= FIRST_UTF8_VERSION;

export const declaredEncoding = (parsed) => {
  if (isUnicode(parsed)) return 'UTF-8';
  const page = parsed.header.get('$DWGCODEPAGE')?.replace(/^(?:ANSI_|DOS)/, 'CP');
  return page && iconv.encodingExists(page) ? page : null;
};
