/** Each field's headings, best first, as FreePBX, 3CX and people write them. */
const HEADINGS = {
  extension: ['extension', 'extensionnumber', 'extensionno', 'ext', 'extno', 'extn', 'number'],
  name: ['name', 'displayname', 'fullname', 'nombre'],
  firstName: ['firstname', 'givenname', 'first'],
  lastName: ['lastname', 'surname', 'familyname', 'last', 'apellidos', 'apellido'],
  email: ['email', 'emailaddress', 'workemail', 'mail', 'correo', 'correoelectronico', 'voicemailemail'],
  callerId: ['outboundcid', 'outboundcallerid', 'callerid', 'calleridnumber'],
  sipUsername: ['authid', 'sipusername', 'siplogin', 'sipuser', 'authusername'],
  password: ['secret', 'authpassword', 'sipsecret', 'sippassword', 'password', 'contrasena'],
};

/** In a FreePBX export these hold the web login and the internal caller ID. */
const MISLEADING_IN_FREEPBX = ['password', 'callerid'];

type Field = keyof typeof HEADINGS;
export type Cells = Partial<Record<Field, string>>;

/** Fields that a list may lack, with the headings to advise for them. */
const OPTIONAL: [Field, string][] = [
  ['email', 'email'],
  ['callerId', 'caller id'],
  ['password', 'password'],
];

export interface Header {
  /** A heading that stands twice, so that it is unclear which column to read. */
  repeated: string | null;
  /** Headings that it lacks, if it also has an unknown one that may have been meant for them. */
  missed: string[];
  cellsOf(row: string[]): Cells;
  /** Whether a row goes on past the last heading, as it does after a delimiter that lacks its quotes. */
  isOverrunBy(row: string[]): boolean;
}

const keyOf = (heading: string): string =>
  heading
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^a-z\d]/g, '');

/** Null for a row that is no header: that takes an extension column and a name column. */
export function readHeader(row: string[]): Header | null {
  const keys = row.map(keyOf);
  const ignored = keys.includes('outboundcid') ? MISLEADING_IN_FREEPBX : [];
  const columns = Object.entries(HEADINGS).flatMap(([field, headings]) => {
    const key = headings.find((heading) => keys.includes(heading) && !ignored.includes(heading));
    return key ? { field, key, index: keys.indexOf(key) } : [];
  });
  const has = (...fields: Field[]): boolean => columns.some(({ field }) => fields.includes(field as Field));
  if (!has('extension') || !has('name', 'firstName', 'lastName')) return null;

  const width = row.findLastIndex((heading) => heading.trim() !== '') + 1;
  const twice = columns.find(({ key, index }) => keys.lastIndexOf(key) !== index);
  const hasUnread = row.filter((heading) => heading.trim() !== '').length > columns.length;
  return {
    repeated: twice?.key ?? null,
    missed: hasUnread ? OPTIONAL.flatMap(([field, heading]) => (has(field) ? [] : heading)) : [],
    cellsOf: (cells) => Object.fromEntries(columns.map(({ field, index }) => [field, cells[index]])),
    isOverrunBy: (cells) => cells.slice(width).some((cell) => cell.trim() !== ''),
  };
}
