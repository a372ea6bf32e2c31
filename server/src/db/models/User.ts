import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';

export class User extends Model<
  InferAttributes<User>,
  InferCreationAttributes<User>
> {
  declare id: CreationOptional<string>;
  declare authSubject: string;
  declare email: string;
  declare ownerName: string | null;
  declare ownerAddress: string | null;
  declare scansThisMonth: CreationOptional<number>;
  declare scanMonth: string;
  declare createdAt: Date;
}

export function initUser(sequelize: Sequelize): void {
  User.init(
    {
      id: {
        type: DataTypes.UUID,
        primaryKey: true,
        defaultValue: DataTypes.UUIDV4,
      },
      authSubject: DataTypes.TEXT,
      email: DataTypes.TEXT,
      ownerName: DataTypes.TEXT,
      ownerAddress: DataTypes.TEXT,
      scansThisMonth: DataTypes.INTEGER,
      scanMonth: DataTypes.TEXT,
      createdAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'users' },
  );
}
