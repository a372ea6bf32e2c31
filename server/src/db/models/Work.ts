import type { Kind } from '@foldline/contract';
import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';

export class Work extends Model<
  InferAttributes<Work>,
  InferCreationAttributes<Work>
> {
  declare id: CreationOptional<string>;
  declare ownerId: string | null;
  declare title: string;
  declare titleKey: string;
  declare kind: Kind;
  declare year: number | null;
  declare usYear: number | null;
  declare aliases: CreationOptional<string[]>;
  declare credits: CreationOptional<string[]>;
}

export function initWork(sequelize: Sequelize): void {
  Work.init(
    {
      id: {
        type: DataTypes.UUID,
        primaryKey: true,
        defaultValue: DataTypes.UUIDV4,
      },
      ownerId: DataTypes.UUID,
      title: DataTypes.TEXT,
      titleKey: DataTypes.TEXT,
      kind: DataTypes.TEXT,
      year: DataTypes.INTEGER,
      usYear: DataTypes.INTEGER,
      aliases: DataTypes.ARRAY(DataTypes.TEXT),
      credits: DataTypes.ARRAY(DataTypes.TEXT),
    },
    { sequelize, tableName: 'works' },
  );
}
