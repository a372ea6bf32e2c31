import { randomUUID } from 'node:crypto';
import type {
  Account,
  Collection,
  ManualEntry,
  NewPoster,
  Poster,
  PosterChanges,
  Scan,
  ScanChanges,
  Session,
} from '@foldline/contract';
import type { LocalPurchase } from '../../dev/billing/localPurchaseVerifier';
import { User } from '../../server/src/db/models/User';
import type { CapturingMailer } from './CapturingMailer';
import { HttpClient } from './HttpClient';
import { createImageForm, createJpeg } from './photos';
import { createEmail } from './records';
import { waitUntil } from './waitUntil';

export function createProof(purchase: Partial<LocalPurchase> = {}): string {
  return JSON.stringify({
    purchaseId: randomUUID(),
    productId: 'premium-monthly',
    status: 'active',
    expiresAt: null,
    ...purchase,
  });
}

export function createPosterEdit(
  poster: Pick<Poster, 'updatedAt'>,
  changes: PosterChanges,
) {
  return { editId: randomUUID(), baseUpdatedAt: poster.updatedAt, changes };
}

/** A signed-in client. Its named methods throw on an error reply. */
export class TestUser extends HttpClient {
  readonly id: string;
  readonly email: string;

  constructor(
    baseUrl: string,
    readonly session: Session,
  ) {
    super(baseUrl, { Authorization: `Bearer ${session.token}` });
    this.id = session.account.id;
    this.email = session.account.email;
  }

  getAccount(): Promise<Account> {
    return this.requestOk('GET', '/me');
  }

  /** Creates or updates the user's one store purchase. */
  setEntitlement(purchase: Partial<LocalPurchase> = {}): Promise<Account> {
    return this.requestOk('POST', '/entitlement', {
      proof: createProof({ purchaseId: this.id, ...purchase }),
    });
  }

  async setScanCount(
    scansThisMonth: number,
    scanMonth = this.session.account.scanMonth,
  ): Promise<void> {
    await User.update(
      { scansThisMonth, scanMonth },
      { where: { id: this.id } },
    );
  }

  async uploadImage(photo?: Uint8Array): Promise<string> {
    const form = createImageForm(photo ?? (await createJpeg()));
    return (await this.requestOk<{ imageKey: string }>('POST', '/images', form))
      .imageKey;
  }

  async startScan(photo?: Uint8Array): Promise<Scan> {
    return this.requestOk('POST', '/scans', {
      id: randomUUID(),
      imageKey: await this.uploadImage(photo),
    });
  }

  getScan(scanId: string): Promise<Scan> {
    return this.requestOk('GET', `/scans/${scanId}`);
  }

  waitForScan(scanId: string): Promise<Scan> {
    return waitUntil(async () => {
      const scan = await this.getScan(scanId);
      return scan.status !== 'identifying' && scan;
    });
  }

  /** Uploads a photo and waits for the scan's result. */
  async runScan(photo?: Uint8Array): Promise<Scan> {
    return this.waitForScan((await this.startScan(photo)).id);
  }

  editScan(scanId: string, changes: ScanChanges): Promise<Scan> {
    return this.requestOk('PATCH', `/scans/${scanId}`, changes);
  }

  createCollection(name: string, theme?: string): Promise<Collection> {
    return this.requestOk('POST', '/collections', {
      id: randomUUID(),
      name,
      theme,
    });
  }

  async listCollections(): Promise<Collection[]> {
    return (
      await this.requestOk<{ collections: Collection[] }>('GET', '/collections')
    ).collections;
  }

  /** The default `collectionId` does not exist, so the poster is Unsorted. */
  saveScan(
    scanId: string,
    collectionId: string = randomUUID(),
  ): Promise<Poster> {
    return this.requestOk('POST', '/posters', { scanId, collectionId });
  }

  /** Scans, enters `manual` and saves. This uses one of the month's scans. */
  async createPoster({
    collectionId,
    photo,
    ...manual
  }: Partial<ManualEntry> & {
    collectionId?: string;
    photo?: Uint8Array;
  } = {}): Promise<Poster> {
    const scan = await this.runScan(photo);
    await this.editScan(scan.id, {
      manual: { title: 'Harbor of Glass', year: 1975, ...manual },
    });
    return this.saveScan(scan.id, collectionId);
  }

  /** Adds a poster without a scan, to Unsorted by default. */
  addPoster(input: Partial<NewPoster> = {}): Promise<Poster> {
    return this.requestOk('POST', '/posters', {
      id: randomUUID(),
      collectionId: randomUUID(),
      manual: { title: 'Harbor of Glass', year: 1975 },
      ...input,
    });
  }

  getPoster(posterId: string): Promise<Poster> {
    return this.requestOk('GET', `/posters/${posterId}`);
  }

  editPoster(
    poster: Pick<Poster, 'id' | 'updatedAt'>,
    changes: PosterChanges,
  ): Promise<Poster> {
    return this.requestOk(
      'PATCH',
      `/posters/${poster.id}`,
      createPosterEdit(poster, changes),
    );
  }
}

export async function signInByMail(
  baseUrl: string,
  inbox: CapturingMailer,
  email = createEmail(),
): Promise<TestUser> {
  const client = new HttpClient(baseUrl);
  await client.requestOk('POST', '/auth/code', { email });
  const code = inbox.getLatestCode(email);
  return new TestUser(
    baseUrl,
    await client.requestOk('POST', '/auth/session', { email, code }),
  );
}
