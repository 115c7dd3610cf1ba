import type { Plan, SaveCompanyBody } from '@voicemail/contract';
import {
  addGreeting,
  openBusiness,
  signIn,
  startThread,
  type Business,
} from '../../testing/scenarios';
import { generateLeakVideo, generateSampleVideo } from './sampleVideos';
import type { SceneName } from './scenes';

interface SampleBusiness {
  owner: string;
  plan: Plan;
  company: SaveCompanyBody;
  greetings: { scene: SceneName; categoryName?: string; prompt: string }[];
}

const ROOFER: SampleBusiness = {
  owner: 'business',
  plan: 'tree',
  company: {
    name: 'Ridgeline Roofing',
    serviceType: 'Roofing',
    contactPhone: '(512) 555-0147',
    smsNumber: '(512) 555-0147',
    contactEmail: 'office@ridgeline.example',
    channels: { call: true, email: true, sms: true },
  },
  greetings: [
    {
      scene: 'roof',
      categoryName: 'Roof repair',
      prompt: 'The stain indoors, then the roof from the street',
    },
    {
      scene: 'storm',
      categoryName: 'Storm damage',
      prompt: 'Fallen shingles and dents. Stay on the ground.',
    },
    {
      scene: 'gutters',
      categoryName: 'Gutters',
      prompt: 'Where the water spills over, and each downspout',
    },
    {
      scene: 'newRoof',
      categoryName: 'New roof',
      prompt: 'A slow walk around the whole house',
    },
  ],
};

const OTHER_BUSINESSES: SampleBusiness[] = [
  {
    owner: 'plumber',
    plan: 'single',
    company: {
      name: 'Clearwater Plumbing',
      serviceType: 'Plumbing',
      city: 'Round Rock',
      contactPhone: '(512) 555-0163',
      channels: { call: true },
    },
    greetings: [
      { scene: 'pipes', prompt: 'The leak, then the nearest shut-off valve' },
    ],
  },
  {
    owner: 'electrician',
    plan: 'single',
    company: {
      name: 'Bright Spark Electric',
      serviceType: 'Electrical',
      city: 'San Marcos',
    },
    greetings: [
      {
        scene: 'bulb',
        prompt: 'The outlet or fixture, then your breaker panel',
      },
    ],
  },
];

async function openSample(
  url: string,
  sample: SampleBusiness
): Promise<Business> {
  const { greetings, ...options } = sample;
  const clips = await Promise.all(
    greetings.map(({ scene }, index) =>
      generateSampleVideo(scene, 'Sample greeting', 8 + 2 * index)
    )
  );
  const business = await openBusiness(url, { ...options, categories: [] });
  for (const [index, { categoryName, prompt }] of greetings.entries()) {
    business.greetings.push(
      await addGreeting(business.holder, { categoryName, prompt }, clips[index])
    );
  }
  return business;
}

/** Fills an empty server through its API. The test business owns the roofer. */
export async function addSampleBusinesses(url: string): Promise<Business> {
  const [roofer] = await Promise.all([
    openSample(url, ROOFER),
    ...OTHER_BUSINESSES.map(sample => openSample(url, sample)),
  ]);
  const caller = await signIn(url, 'sample-caller', {
    displayName: 'Sample Caller',
  });
  await startThread(caller, roofer, {
    text: 'This stain showed up over the hallway after last night’s rain.',
    clipPath: await generateLeakVideo(),
  });
  return roofer;
}
