import { checkDigitOf } from '@ffm/models';
import { Refused } from './refusal';
import type { XmlNode } from './xml';

/** An element that the file may lack. Every field of a missing group is null. */
export type Group = XmlNode | undefined;

// Thirteen whole digits is the layout's own limit, and keeps centavos within a safe integer.
const DECIMAL = /^\d{1,13}(\.\d{1,20})?$/;
const ACCESS_KEY = /^\d{6}[0-9A-Z]{12}\d{26}$/;

export function child(group: Group, name: string): Group {
  if (group) for (const node of group.children) if (node.name === name) return node;
  return undefined;
}

export function children(group: Group, name: string): XmlNode[] {
  return group ? group.children.filter((node) => node.name === name) : [];
}

export function text(group: Group, name: string): string | null {
  return child(group, name)?.text.trim() || null;
}

export function invalidField(group: Group, field: string, value: string): Refused {
  return new Refused('nfe_field_invalid', { field, value }, child(group, field)?.line);
}

export function matching(group: Group, name: string, pattern: RegExp): string | null {
  const value = text(group, name);
  if (value !== null && !pattern.test(value)) throw invalidField(group, name, value);
  return value;
}

export function decimal(group: Group, name: string): string | null {
  return matching(group, name, DECIMAL);
}

export function required<Value>(value: Value | null | undefined, field: string, within: Group): Value {
  if (value === null || value === undefined) throw new Refused('nfe_field_missing', { field }, within?.line);
  return value;
}

/** Joins the separate date and time of older layouts. */
export function writtenTime(group: Group, name: string, dateName: string, timeName: string): string | null {
  const [date, time] = [text(group, dateName), text(group, timeName)];
  return text(group, name) ?? (date && time ? `${date}T${time}` : date);
}

/** A key is held to its characters and its check digit only: real ones disagree with their invoice's fields. */
export function checkAccessKey(key: string, line: number): string {
  if (!ACCESS_KEY.test(key)) throw new Refused('nfe_key_characters', { key }, line);
  if (checkDigitOf(key.slice(0, 43)) !== Number(key[43])) throw new Refused('nfe_key_check_digit', { key }, line);
  return key;
}

/** 55 for an NF-e, and 65 for an NFC-e. */
export function modelOfKey(accessKey: string): string {
  return accessKey.slice(20, 22);
}
