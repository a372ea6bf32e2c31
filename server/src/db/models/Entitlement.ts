import type { Account } from '@foldline/contract';
import {
  DataTypes,
  Model,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';

export class Entitlement extends Model<
  InferAttributes<Entitlement>,
  InferCreationAttributes<Entitlement>
> {
  declare purchaseId: string;
  declare userId: string;
  declare productId: string;
  declare status: Account['entitlement']['status'];
  declare expiresAt: Date | null;
}

export function initEntitlement(sequelize: Sequelize): void {
  Entitlement.init(
    {
      purchaseId: { type: DataTypes.TEXT, primaryKey: true },
      userId: DataTypes.UUID,
      productId: DataTypes.TEXT,
      status: DataTypes.TEXT,
      expiresAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'entitlements' },
  );
}
