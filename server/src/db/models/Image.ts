import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';

export class Image extends Model<
  InferAttributes<Image>,
  InferCreationAttributes<Image>
> {
  declare key: CreationOptional<string>;
  declare userId: string | null;
  /** Null until the clean-up job has measured an image of release 1.0. */
  declare byteCount: number | null;
  declare lastUsedAt: Date;
}

export function initImage(sequelize: Sequelize): void {
  Image.init(
    {
      key: {
        type: DataTypes.UUID,
        primaryKey: true,
        defaultValue: DataTypes.UUIDV4,
      },
      userId: DataTypes.UUID,
      byteCount: DataTypes.INTEGER,
      lastUsedAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'images' },
  );
}
