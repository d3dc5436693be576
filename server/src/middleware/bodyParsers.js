import express from 'express';

export const parseSmallBody = express.json({ limit: '16kb' });
export const parseBatchBody = express.json({ limit: '1mb' });
export const parsePlanBody = express.json({ limit: '5mb' });
