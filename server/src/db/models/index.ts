import type { Sequelize } from 'sequelize';
import { initAppliedEdit } from './AppliedEdit';
import { initCloseUp } from './CloseUp';
import { initCollection } from './Collection';
import { initEntitlement } from './Entitlement';
import { initImage } from './Image';
import { initOwnSale } from './OwnSale';
import { initPoster } from './Poster';
import { initSale } from './Sale';
import { initSaleImport } from './SaleImport';
import { initScan } from './Scan';
import { initSession } from './Session';
import { initSignInCode } from './SignInCode';
import { initUser } from './User';
import { initWork } from './Work';

/** Models map columns only. Constraints and defaults are in the migrations. */
export function initModels(sequelize: Sequelize): void {
  initAppliedEdit(sequelize);
  initCloseUp(sequelize);
  initCollection(sequelize);
  initEntitlement(sequelize);
  initImage(sequelize);
  initOwnSale(sequelize);
  initPoster(sequelize);
  initSale(sequelize);
  initSaleImport(sequelize);
  initScan(sequelize);
  initSession(sequelize);
  initSignInCode(sequelize);
  initUser(sequelize);
  initWork(sequelize);
}
