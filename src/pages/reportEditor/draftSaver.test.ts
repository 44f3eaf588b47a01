import { RuleError } from '../../domain/ruleError';
import { createDraftSaver, hasUnsavedEdits } from './draftSaver';

const failWith = (error) => () => Promise.reject(error);

it('reports saving until the edit is written', async () => {
  const saver = createDraftSaver();

  saver.save('notes', async () => {});

  expect(saver.getState().status).toBe('saving');
  expect((await saver.flush()).status).toBe('saved');
});

it('writes a failed edit on the next flush', async () => {
  const saver = createDraftSaver();
  const edit = jest.fn().mockRejectedValue(new Error('disk is full'));
  saver.save('notes', edit);
  expect((await saver.flush()).status).toBe('failed');

  edit.mockResolvedValue(undefined);

  expect((await saver.flush()).status).toBe('saved');
});

it('writes an edit that replaces the one in flight', async () => {
  const saver = createDraftSaver();
  const laterEdit = jest.fn();

  saver.save('notes', async () => saver.save('notes', laterEdit));
  await saver.flush();
  await saver.flush();

  expect(laterEdit).toHaveBeenCalledTimes(1);
});

it('writes the edits queued behind a refused one', async () => {
  const saver = createDraftSaver();
  const otherEdit = jest.fn();

  saver.save('line', failWith(new RuleError('Invalid quantity', 'quantity')));
  saver.save('notes', otherEdit);

  expect(hasUnsavedEdits(await saver.flush())).toBe(true);
  expect(otherEdit).toHaveBeenCalled();
});

it('removes a rule error when an edit with the same key is accepted', async () => {
  const saver = createDraftSaver();
  saver.save('line', failWith(new RuleError('Invalid quantity', 'quantity')));
  await saver.flush();

  saver.save('line', async () => {});

  expect(hasUnsavedEdits(await saver.flush())).toBe(false);
});
