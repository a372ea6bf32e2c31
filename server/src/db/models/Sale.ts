import type { ExclusionReason, Grade } from '@foldline/contract';
import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';

export class Sale extends Model<
  InferAttributes<Sale>,
  InferCreationAttributes<Sale>
> {
  declare id: CreationOptional<number>;
  declare importId: number;
  declare isSample: boolean;
  declare source: string;
  declare sourceItemId: string;
  declare title: string;
  declare workId: string | null;
  declare printingId: string | null;
  declare doubt: ExclusionReason | null;
  declare credits: CreationOptional<string[]>;
  declare isLot: CreationOptional<boolean>;
  declare isSigned: CreationOptional<boolean>;
  declare isUnvouched: CreationOptional<boolean>;
  declare isExcluded: CreationOptional<boolean>;
  declare soldPriceCents: number;
  declare currency: string;
  declare country: string;
  declare soldAt: string;
  declare conditionText: string | null;
  declare grade: Grade | null;
  declare url: string | null;
}

export function initSale(sequelize: Sequelize): void {
  Sale.init(
    {
      id: { type: DataTypes.BIGINT, primaryKey: true, autoIncrement: true },
      importId: DataTypes.INTEGER,
      isSample: DataTypes.BOOLEAN,
      source: DataTypes.TEXT,
      sourceItemId: DataTypes.TEXT,
      title: DataTypes.TEXT,
      workId: DataTypes.UUID,
      printingId: DataTypes.UUID,
      doubt: DataTypes.TEXT,
      credits: DataTypes.ARRAY(DataTypes.TEXT),
      isLot: DataTypes.BOOLEAN,
      isSigned: DataTypes.BOOLEAN,
      isUnvouched: DataTypes.BOOLEAN,
      isExcluded: DataTypes.BOOLEAN,
      soldPriceCents: DataTypes.BIGINT,
      currency: DataTypes.TEXT,
      country: DataTypes.TEXT,
      soldAt: DataTypes.DATEONLY,
      conditionText: DataTypes.TEXT,
      grade: DataTypes.TEXT,
      url: DataTypes.TEXT,
    },
    { sequelize, tableName: 'sales' },
  );
}
