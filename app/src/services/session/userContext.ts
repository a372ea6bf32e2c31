import type { QueryClient } from '@tanstack/react-query';
import type { Timing } from '../../config/timing';
import type { Api } from '../api/endpoints';
import type { HttpClient } from '../api/httpClient';
import type { Connectivity } from '../connectivity';
import type { AppServices } from '../device';
import type { UserStorage } from '../storage/userStorage';
import type { Lifecycle } from '../tasks/lifecycle';

/** The dependencies that exist before sign-in. */
export interface AppContext {
  services: AppServices;
  timing: Timing;
  connectivity: Connectivity;
}

/** The dependencies of the services of one signed-in user. */
export interface UserContext extends AppContext {
  userId: string;
  http: HttpClient;
  api: Api;
  storage: UserStorage;
  queryClient: QueryClient;
  /** Stops when the session ends. */
  lifecycle: Lifecycle;
}
