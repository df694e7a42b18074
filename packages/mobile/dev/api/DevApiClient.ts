// The routes of the server's dev entry, which the dev panel and the e2e tests call.

import axios, { type AxiosInstance } from 'axios';
import type { Locale } from '../../src/config/locales';
import type {
  ProfileResponse,
  SignInResponse,
} from '../../src/services/api/generatedApi';
import { createApiClient, type ApiClient } from './apiClient';

/** One session of a user. `api` calls the public API with its token. */
export interface Account extends SignInResponse {
  id: string;
  api: ApiClient;
}

export interface Email {
  recipient: string;
  subject: string;
  body: string;
}

interface ProfileOptions {
  locale?: Locale;
  phone?: string;
}

interface CircleOptions {
  name?: string;
  parents: Account[];
  adults?: Account[];
}

export class DevApiClient {
  private readonly httpClient: AxiosInstance;

  constructor(readonly apiUrl: string) {
    this.httpClient = axios.create({ baseURL: `${apiUrl}/dev` });
  }

  listSeededUsers(): Promise<ProfileResponse[]> {
    return this.sendGet('/users');
  }

  signInAs(userId: string): Promise<Account> {
    return this.requestAccount('/sessions', { userId });
  }

  /** A null `displayName` gives a user who has yet to complete Profile setup. */
  createUser(
    displayName: string | null,
    options: ProfileOptions & { email?: string } = {}
  ): Promise<Account> {
    return this.requestAccount('/users', { displayName, ...options });
  }

  /** The child is approved, and belongs to the circle's first parent. */
  createChild(
    displayName: string,
    circleId: string,
    options: ProfileOptions = {}
  ): Promise<Account> {
    return this.requestAccount('/children', {
      displayName,
      circleId,
      ...options,
    });
  }

  connectContacts(...accounts: Account[]): Promise<void> {
    return this.sendPost('/contacts', {
      userIds: accounts.map(({ id }) => id),
    });
  }

  createCircle({
    name,
    parents,
    adults = [],
  }: CircleOptions): Promise<{ id: string; name: string }> {
    return this.sendPost('/circles', {
      name,
      parentIds: parents.map(({ id }) => id),
      adultIds: adults.map(({ id }) => id),
    });
  }

  /** Newest first. */
  listEmails(): Promise<Email[]> {
    return this.sendGet('/emails');
  }

  async readClock(): Promise<Date> {
    const { now } = await this.sendGet<{ now: string }>('/clock');
    return new Date(now);
  }

  /** Resolves after every periodic job has run at the new time. */
  async advanceServerClock(seconds: number): Promise<void> {
    await this.sendPost('/clock', { seconds });
  }

  startSimulation(
    outingId: string,
    exceptUserId: string
  ): Promise<{ participantCount: number }> {
    return this.sendPost('/simulations', { outingId, exceptUserId });
  }

  private async requestAccount(path: string, body: object): Promise<Account> {
    const { token, profile } = await this.sendPost<SignInResponse>(path, body);
    const api = createApiClient(this.apiUrl, token);
    return { id: profile.id, token, profile, api };
  }

  private async sendGet<Body>(path: string): Promise<Body> {
    return (await this.httpClient.get<Body>(path)).data;
  }

  private async sendPost<Body>(path: string, body: object): Promise<Body> {
    return (await this.httpClient.post<Body>(path, body)).data;
  }
}
