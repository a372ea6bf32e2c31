import type { Sequelize } from 'sequelize';
import { initAppliedEdit } from './AppliedEdit';
import { initCollection } from './Collection';
import { initEntitlement } from './Entitlement';
import { initImage } from './Image';
import { initPoster } from './Poster';
import { initScan } from './Scan';
import { initSession } from './Session';
import { initSignInCode } from './SignInCode';
import { initUser } from './User';

/** Models map columns only. Constraints and defaults are in the migrations. */
export function initModels(sequelize: Sequelize): void {
  initAppliedEdit(sequelize);
  initCollection(sequelize);
  initEntitlement(sequelize);
  initImage(sequelize);
  initPoster(sequelize);
  initScan(sequelize);
  initSession(sequelize);
  initSignInCode(sequelize);
  initUser(sequelize);
}
