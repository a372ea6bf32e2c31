import {
  DataTypes,
  Model,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';

export class SignInCode extends Model<
  InferAttributes<SignInCode>,
  InferCreationAttributes<SignInCode>
> {
  declare email: string;
  declare codeHash: string;
  declare attemptCount: number;
  declare expiresAt: Date;
}

export function initSignInCode(sequelize: Sequelize): void {
  SignInCode.init(
    {
      email: { type: DataTypes.TEXT, primaryKey: true },
      codeHash: DataTypes.TEXT,
      attemptCount: DataTypes.INTEGER,
      expiresAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'sign_in_codes' },
  );
}
