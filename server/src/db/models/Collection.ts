import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';

export class Collection extends Model<
  InferAttributes<Collection>,
  InferCreationAttributes<Collection>
> {
  declare id: CreationOptional<string>;
  declare userId: string;
  declare name: string;
  declare nameKey: string;
  declare theme: string | null;
  declare isUnsorted: CreationOptional<boolean>;
  declare createdAt: Date;
}

export function initCollection(sequelize: Sequelize): void {
  Collection.init(
    {
      id: {
        type: DataTypes.UUID,
        primaryKey: true,
        defaultValue: DataTypes.UUIDV4,
      },
      userId: DataTypes.UUID,
      name: DataTypes.TEXT,
      nameKey: DataTypes.TEXT,
      theme: DataTypes.TEXT,
      isUnsorted: DataTypes.BOOLEAN,
      createdAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'collections' },
  );
}
