import type { Grade, IsoDate } from '@foldline/contract';
import {
  DataTypes,
  Model,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';

export class OwnSale extends Model<
  InferAttributes<OwnSale>,
  InferCreationAttributes<OwnSale>
> {
  declare id: string;
  declare userId: string;
  declare recordId: string;
  declare workId: string;
  declare printingId: string;
  declare isSigned: boolean;
  declare source: string;
  declare soldPriceCents: number;
  declare soldAt: IsoDate;
  declare grade: Grade | null;
  declare url: string | null;
  declare createdAt: Date;
}

export function initOwnSale(sequelize: Sequelize): void {
  OwnSale.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true },
      userId: DataTypes.UUID,
      recordId: DataTypes.UUID,
      workId: DataTypes.UUID,
      printingId: DataTypes.UUID,
      isSigned: DataTypes.BOOLEAN,
      source: DataTypes.TEXT,
      soldPriceCents: DataTypes.BIGINT,
      soldAt: DataTypes.DATEONLY,
      grade: DataTypes.TEXT,
      url: DataTypes.TEXT,
      createdAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'own_sales' },
  );
}
