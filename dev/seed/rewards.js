import { readTable } from './data/readTable.js';
import { publishDrawing, publishIllustration } from './illustrations.js';

// The emoji set has no stovetop coffee maker.
const COFFEE_MAKER_SHAPES = `
  <path d="M352 116h40q16 0 18 16l10 74" fill="none" stroke="#27306B" stroke-width="22" stroke-linecap="round"/>
  <rect x="277" y="50" width="26" height="32" rx="10" fill="#27306B"/>
  <path d="M290 72l76 36H214z" fill="#A9B2CE"/>
  <path d="M186 108h180l-22 112H236l-14-66z" fill="#C9D0E4"/>
  <path d="M258 108h64l-10 112h-44z" fill="#EEF1FA"/>
  <path d="M236 238h108l28 108H208z" fill="#A9B2CE"/>
  <path d="M268 238h44l12 108h-68z" fill="#DDE2F1"/>
  <rect x="230" y="216" width="120" height="26" rx="6" fill="#4B50D6"/>`;

function publishRewardImage(admin, { iconName, background }) {
  if (iconName !== 'coffee-maker') return publishIllustration(admin, { iconName, background });
  const content = `<rect width="600" height="400" fill="${background}"/>${COFFEE_MAKER_SHAPES}`;
  return publishDrawing(admin, { width: 600, height: 400, content });
}

export async function seedRewards({ admin }) {
  async function publishReward({ rewardCode, name, description, pointsCost, ...illustration }) {
    await admin.put(`/admin/rewards/${rewardCode}`, {
      name,
      description,
      pointsCost: Number(pointsCost),
      imageUrl: await publishRewardImage(admin, illustration),
    });
  }

  await Promise.all(readTable('rewards.csv').map(publishReward));
}
