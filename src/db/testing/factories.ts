import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import type { TaskType } from '../../domain/report';
import type {
  ArticleInput,
  CustomerInput,
  MachineInput,
  RestockLineInput,
} from '../../domain/schemas';
import { saveArticle } from '../articles';
import { saveCustomer } from '../customers';
import { addPhoto, addRestockLine, setTaskSelected } from '../draftEdits';
import { startDraft } from '../drafts';
import { saveMachine } from '../machines';
import { sealReport, signAsEmployee } from '../signing';
import type { UserStorage } from '../userStorage';
import { createJpeg, createPngDataUrl } from './images';

export interface DraftOptions {
  machineId?: string;
  tasks?: TaskType[];
  restockLines?: RestockLineInput[];
  photoCount?: number;
}

export function addCustomer(
  storage: UserStorage,
  input: Partial<CustomerInput> = {},
): Promise<string> {
  return saveCustomer(storage, { name: 'Harbor Logistics', ...input });
}

export function addArticle(
  storage: UserStorage,
  input: Partial<ArticleInput> = {},
): Promise<string> {
  return saveArticle(storage, { name: 'Mint drops', unit: 'piece', ...input });
}

export async function addMachine(
  storage: UserStorage,
  input: Partial<MachineInput> = {},
): Promise<string> {
  const customerId = input.customerId ?? (await addCustomer(storage));
  return saveMachine(storage, {
    qrCode: `VM-${randomUUID()}`,
    locationLabel: 'Canteen',
    ...input,
    customerId,
  });
}

/** Adds a photo as the camera does, through a temporary file. */
export function capturePhoto(
  storage: UserStorage,
  draftId: string,
  jpeg = createJpeg(),
): Promise<void> {
  const temporaryPath = path.join(tmpdir(), `vendseal-${randomUUID()}.jpg`);
  writeFileSync(temporaryPath, jpeg);
  return addPhoto(storage, draftId, pathToFileURL(temporaryPath).href);
}

export async function addDraft(storage: UserStorage, options: DraftOptions = {}): Promise<string> {
  const { tasks = ['cleaning'], restockLines = [], photoCount = 0 } = options;
  const id = await startDraft(storage, options.machineId ?? (await addMachine(storage)));
  for (const type of tasks) await setTaskSelected(storage, id, type, true);
  for (const line of restockLines) await addRestockLine(storage, id, line);
  for (let index = 0; index < photoCount; index++) await capturePhoto(storage, id);
  return id;
}

export async function signAndSeal(
  storage: UserStorage,
  id: string,
  signerName = 'Site contact',
): Promise<void> {
  await signAsEmployee(storage, id, createPngDataUrl());
  await sealReport(storage, id, { signerName, pngDataUrl: createPngDataUrl() });
}

export async function sealTestReport(
  storage: UserStorage,
  options?: DraftOptions,
): Promise<string> {
  const id = await addDraft(storage, options);
  await signAndSeal(storage, id);
  return id;
}
