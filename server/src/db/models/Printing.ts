import type { Rarity } from '@foldline/contract';
import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';

export class Printing extends Model<
  InferAttributes<Printing>,
  InferCreationAttributes<Printing>
> {
  declare id: CreationOptional<string>;
  declare workId: string;
  declare year: number | null;
  declare edition: string | null;
  declare editionKey: string;
  declare sizeLabel: string | null;
  declare sizeKey: string | null;
  declare rarity: Rarity | null;
  declare howToTell: string | null;
}

export function initPrinting(sequelize: Sequelize): void {
  Printing.init(
    {
      id: {
        type: DataTypes.UUID,
        primaryKey: true,
        defaultValue: DataTypes.UUIDV4,
      },
      workId: DataTypes.UUID,
      year: DataTypes.INTEGER,
      edition: DataTypes.TEXT,
      editionKey: DataTypes.TEXT,
      sizeLabel: DataTypes.TEXT,
      sizeKey: DataTypes.TEXT,
      rarity: DataTypes.TEXT,
      howToTell: DataTypes.TEXT,
    },
    { sequelize, tableName: 'printings' },
  );
}
