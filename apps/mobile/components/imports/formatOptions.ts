import { cancellationModeSchema, dateOrderSchema, numberFormatSchema, totalsModeSchema } from '@ffm/models';

/** The formats that a table may be in, by their field in a `TableChoice`. */
export const formatOptions = {
  numberFormat: numberFormatSchema.options,
  dateOrder: dateOrderSchema.options,
  totalsMode: totalsModeSchema.options,
  cancellationMode: cancellationModeSchema.options,
};

export type FormatName = keyof typeof formatOptions;
export type FormatOption = (typeof formatOptions)[FormatName][number];

export const formatNames = Object.keys(formatOptions) as FormatName[];
