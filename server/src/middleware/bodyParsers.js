import express from 'express';

export const readSmallBody = express.json({ limit: '16kb' });
export const readBatchBody = express.json({ limit: '1mb' });
export const readPlanBody = express.json({ limit: '5mb' });
