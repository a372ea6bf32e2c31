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
  declare title: string;
  declare titleKey: string;
  declare kind: Kind;
  declare year: number | null;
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
      title: DataTypes.TEXT,
      titleKey: DataTypes.TEXT,
      kind: DataTypes.TEXT,
      year: DataTypes.INTEGER,
      credits: DataTypes.ARRAY(DataTypes.TEXT),
    },
    { sequelize, tableName: 'works' },
  );
}
