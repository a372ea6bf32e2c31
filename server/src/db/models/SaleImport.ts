import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';

export class SaleImport extends Model<
  InferAttributes<SaleImport>,
  InferCreationAttributes<SaleImport>
> {
  declare id: CreationOptional<number>;
  declare fileName: string;
  declare isSample: boolean;
  declare digest: CreationOptional<string | null>;
  declare createdAt: CreationOptional<Date>;
}

export function initSaleImport(sequelize: Sequelize): void {
  SaleImport.init(
    {
      id: { type: DataTypes.INTEGER, primaryKey: true, autoIncrement: true },
      fileName: DataTypes.TEXT,
      isSample: DataTypes.BOOLEAN,
      digest: DataTypes.TEXT,
      createdAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'sale_imports' },
  );
}
