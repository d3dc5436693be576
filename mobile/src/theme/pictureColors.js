// The colours of exercise pictures. The shaded ones are for far limbs and outlines.

export const DARK_PICTURE_COLORS = Object.freeze({
  skin: '#E8B48C',
  shadedSkin: '#A87852',
  shirt: '#2DD4BF',
  shadedShirt: '#14988A',
  shorts: '#7C96B8',
  shadedShorts: '#566F90',
  hair: '#8A5A3C',
  eyes: '#0B1522',
  floor: '#34496A',
  scenery: '#465E80',
  furniture: '#A9B8C9',
  band: '#C4A7FF',
  bottle: '#38BDF8',
});

export const LIGHT_PICTURE_COLORS = Object.freeze({
  skin: '#DDA378',
  shadedSkin: '#A8714A',
  shirt: '#14988A',
  shadedShirt: '#0B655E',
  shorts: '#2F4866',
  shadedShorts: '#10202E',
  hair: '#3D281C',
  eyes: '#10202E',
  floor: '#C3D3D8',
  scenery: '#AABCC5',
  furniture: '#778C98',
  band: '#6D28D9',
  bottle: '#0B8AD0',
});
