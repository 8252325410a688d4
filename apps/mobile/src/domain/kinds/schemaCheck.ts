/** The types that compare the field definitions with the API's generated schema. */
import type { CaptureKind, Extraction, PhoneDetails, ScheduleEvent } from '@/api/generated';
import type { Column, FieldDefinitions, FieldId } from '../fields/descriptors';

type ApiFields<Kind extends CaptureKind> = (Extraction & { kind: Kind })['fields'];

type ApiName<Id extends FieldId> = FieldDefinitions[Id] extends {
  apiName: infer Name extends string;
}
  ? Name
  : Id;

/** An entry without a name is dropped, so that column is never null. */
type TableEntry<Columns extends readonly Column[]> = {
  [Name in Columns[number]['name']]: Name extends 'name' ? string : string | null;
};

type ApiValue<Definition> = Definition extends { type: 'switch' }
  ? boolean
  : Definition extends { type: 'choice'; options: readonly (infer Option)[] }
    ? Option
    : Definition extends { type: 'list' }
      ? string[]
      : Definition extends { type: 'table'; columns: infer Columns extends readonly Column[] }
        ? TableEntry<Columns>[]
        : Definition extends { type: 'eventList' }
          ? ScheduleEvent[]
          : string | null;

/** The part of the API's `fields` object that the definition of `Id` describes. */
type DescribedFields<Id extends FieldId> = FieldDefinitions[Id] extends { type: 'phoneList' }
  ? { phones: string[]; phoneDetails: PhoneDetails[] }
  : Record<ApiName<Id>, ApiValue<FieldDefinitions[Id]>>;

type DescribedApiName<Id extends FieldId> = Id extends FieldId ? keyof DescribedFields<Id> : never;

/** Whether `Whole` has each key of `Part`, with exactly the same type. */
type IsPartOf<Part, Whole> = Whole extends Part
  ? Part extends Pick<Whole, keyof Part>
    ? true
    : false
  : false;

/** The ids of the fields that the API has for `Kind`, with the type that their definition states. */
export type KindFieldId<Kind extends CaptureKind> = {
  [Id in FieldId]: IsPartOf<DescribedFields<Id>, ApiFields<Kind>> extends true ? Id : never;
}[FieldId];

/** Has a required key for each API field of `Kind` that `ListedId` leaves out. */
export type UnlistedApiFields<Kind extends CaptureKind, ListedId extends FieldId> = Record<
  Exclude<keyof ApiFields<Kind>, DescribedApiName<ListedId>>,
  'is missing from fieldIds'
>;
