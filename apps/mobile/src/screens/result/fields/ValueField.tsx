import type { ReactNode } from 'react';

import { type FieldPath, getTextFormat, isSameRow } from '@/domain/fields/fieldPath';
import { useActivePath } from '../card/CardContext';
import { DateEditor } from '../editor/DateEditor';
import { EditorPanel } from '../editor/EditorPanel';
import { PhoneEditor } from '../editor/PhoneEditor';
import { TextEditor } from '../editor/TextEditor';
import { BodyRow } from './BodyRow';
import { FieldRow } from './FieldRow';
import { PasswordRow } from './PasswordRow';

function ValueEditor({ path }: { path: FieldPath }): ReactNode {
  const format = getTextFormat(path);
  if (!format) return <DateEditor path={path} />;
  return format === 'phone' ? (
    <PhoneEditor path={path} />
  ) : (
    <TextEditor path={path} format={format} />
  );
}

/** A text or a date: a row that turns into its editor when it is pressed. */
export function ValueField({ path }: { path: FieldPath }): ReactNode {
  const isActive = useActivePath((activePath) => isSameRow(activePath, path));
  const format = getTextFormat(path);

  if (isActive) {
    return (
      <EditorPanel path={path}>
        <ValueEditor path={path} />
      </EditorPanel>
    );
  }
  if (format === 'password') return <PasswordRow path={path} />;
  if (format === 'markdown') return <BodyRow path={path} />;
  return <FieldRow path={path} />;
}
