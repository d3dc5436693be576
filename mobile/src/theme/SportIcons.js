// A five-glyph subset of Google's Material Icons; assets/sport-icons.LICENSE.txt has its licence.
// The full set adds 0.35 MB of font, and its glyph names 0.05 MB of bytecode.
import createIconSet from '@expo/vector-icons/createIconSet';

import fontAsset from '../../assets/sport-icons.ttf';

const CODE_POINTS = { swim: 0xeb48, bike: 0xe52f, run: 0xe566, strength: 0xeb43, dryland: 0xe92c };

export default createIconSet(CODE_POINTS, 'SportIcons', fontAsset);
