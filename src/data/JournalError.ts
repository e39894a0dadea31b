import type { FieldMessage } from '../domain/validation';

const MESSAGES = {
  invalid: 'The change breaks a rule of the journal.',
  not_found: 'The record to change no longer exists.',
  name_taken: 'Another item has that name.',
  write_failed: 'The journal could not be written.',
  read_failed: 'The journal could not be read.',
  open_failed: 'The journal could not be opened.',
  in_use: 'The journal is open elsewhere.',
  damaged: 'The journal file is damaged.',
  newer_version: 'The journal was written by a newer version.',
} as const;

export type JournalErrorCode = keyof typeof MESSAGES;

/** It carries no cause, because a driver's message may quote the values that it was given. */
export class JournalError extends Error {
  override readonly name = 'JournalError';
  readonly code: JournalErrorCode;

  constructor(code: JournalErrorCode) {
    super(MESSAGES[code]);
    this.code = code;
  }
}

export function assertValid(errors: readonly FieldMessage[]): void {
  if (errors.length > 0) throw new JournalError('invalid');
}

export function found<Value>(value: Value | null | undefined): Value {
  if (value === null || value === undefined) throw new JournalError('not_found');
  return value;
}
