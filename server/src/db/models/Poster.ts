import type {
  Backing,
  Grade,
  GradeSource,
  IsoDate,
  Kind,
  PhotoLabel,
  PosterPhoto,
  Rarity,
} from '@foldline/contract';
import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';
import type { PrintingLabels } from '../../catalog/types';

export class Poster extends Model<
  InferAttributes<Poster>,
  InferCreationAttributes<Poster>
> {
  declare id: CreationOptional<string>;
  declare userId: string;
  declare collectionId: string;
  declare scanId: string | null;
  declare imageKey: string | null;
  declare displayImageKey: string | null;
  declare coverLabel: CreationOptional<PhotoLabel>;
  declare otherPhotos: CreationOptional<PosterPhoto[]>;
  declare photoVersion: CreationOptional<number>;
  declare workId: string;
  declare printingId: string;
  declare isPrintingConfirmed: CreationOptional<boolean>;
  declare previousLabels: CreationOptional<Record<string, PrintingLabels>>;
  declare title: string;
  declare titleKey: string;
  declare kind: Kind;
  declare year: number | null;
  declare decade: number | null;
  declare edition: string | null;
  declare sizeLabel: string | null;
  declare credits: CreationOptional<string[]>;
  declare rarity: Rarity;
  declare isRarityEstimated: boolean;
  declare conditionGrade: Grade;
  declare gradeSource: CreationOptional<GradeSource>;
  declare backing: Backing | null;
  declare restoration: string | null;
  declare frame: string | null;
  declare isSigned: CreationOptional<boolean>;
  declare signedBy: string | null;
  declare copyNumber: string | null;
  declare measuredSize: string | null;
  declare purchasePriceCents: number | null;
  declare purchaseDate: IsoDate | null;
  declare seller: string | null;
  declare tags: CreationOptional<string[]>;
  declare notes: CreationOptional<string>;
  declare location: string | null;
  declare ownValueCents: number | null;
  declare ownValueSource: string | null;
  declare ownValueDate: IsoDate | null;
  declare soldPriceCents: number | null;
  declare soldDate: IsoDate | null;
  declare refreshedAt: Date | null;
  declare createdAt: Date;
  declare updatedAt: Date;
}

export function initPoster(sequelize: Sequelize): void {
  Poster.init(
    {
      id: {
        type: DataTypes.UUID,
        primaryKey: true,
        defaultValue: DataTypes.UUIDV4,
      },
      userId: DataTypes.UUID,
      collectionId: DataTypes.UUID,
      scanId: DataTypes.UUID,
      imageKey: DataTypes.UUID,
      displayImageKey: DataTypes.UUID,
      coverLabel: { type: DataTypes.TEXT, defaultValue: 'front' },
      otherPhotos: { type: DataTypes.JSONB, defaultValue: [] },
      photoVersion: { type: DataTypes.INTEGER, defaultValue: 0 },
      workId: DataTypes.UUID,
      printingId: DataTypes.UUID,
      isPrintingConfirmed: { type: DataTypes.BOOLEAN, defaultValue: false },
      previousLabels: { type: DataTypes.JSONB, defaultValue: {} },
      title: DataTypes.TEXT,
      titleKey: DataTypes.TEXT,
      kind: DataTypes.TEXT,
      year: DataTypes.INTEGER,
      decade: DataTypes.INTEGER,
      edition: DataTypes.TEXT,
      sizeLabel: DataTypes.TEXT,
      credits: DataTypes.ARRAY(DataTypes.TEXT),
      rarity: DataTypes.TEXT,
      isRarityEstimated: DataTypes.BOOLEAN,
      conditionGrade: DataTypes.TEXT,
      gradeSource: { type: DataTypes.TEXT, defaultValue: 'assumed' },
      backing: DataTypes.TEXT,
      restoration: DataTypes.TEXT,
      frame: DataTypes.TEXT,
      isSigned: { type: DataTypes.BOOLEAN, defaultValue: false },
      signedBy: DataTypes.TEXT,
      copyNumber: DataTypes.TEXT,
      measuredSize: DataTypes.TEXT,
      purchasePriceCents: DataTypes.BIGINT,
      purchaseDate: DataTypes.DATEONLY,
      seller: DataTypes.TEXT,
      tags: DataTypes.ARRAY(DataTypes.TEXT),
      notes: DataTypes.TEXT,
      location: DataTypes.TEXT,
      ownValueCents: DataTypes.BIGINT,
      ownValueSource: DataTypes.TEXT,
      ownValueDate: DataTypes.DATEONLY,
      soldPriceCents: DataTypes.BIGINT,
      soldDate: DataTypes.DATEONLY,
      refreshedAt: DataTypes.DATE,
      createdAt: DataTypes.DATE,
      updatedAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'posters' },
  );
}
