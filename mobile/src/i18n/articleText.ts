export type Article = {
  title: string;
  introduction: string;
  sections: { title: string; body: string }[];
};

export const testingHelpArticle: Article = {
  title: 'Testing with recorded sounds',
  introduction:
    'Yardsong is built for live birds outdoors. You can try it on a played-back sound, as long as you make the test realistic.',
  sections: [
    {
      title: 'Use a realistic volume',
      body: 'Play the sound from another device a few steps away, about as loud as a bird in a nearby tree. A speaker held against the microphone distorts it.',
    },
    {
      title: 'Choose a plausible bird',
      body: 'Pick one that lives in your area at this time of year. With location on, other birds rank lower and are marked as unusual. Birds from outside the US are not recognised.',
    },
    {
      title: 'Give it ten seconds',
      body: 'Let the bird sing two or three times, without music or narration.',
    },
    {
      title: 'Test indoors',
      body: 'Wild birds take a played song for a rival. Keep the windows closed, above all in the nesting season.',
    },
  ],
};

export const creditsArticle: Article = {
  title: 'Credits',
  introduction: 'Yardsong stands on the work of researchers and of hundreds of sound recordists.',
  sections: [
    {
      title: 'Recognition model',
      body: 'Adapted from BirdNET V2.4, by the K. Lisa Yang Center for Conservation Bioacoustics at the Cornell Lab of Ornithology, and Chemnitz University of Technology. Its licence, CC BY-NC-SA 4.0 (creativecommons.org/licenses/by-nc-sa/4.0), limits Yardsong to non-commercial use.',
    },
    {
      title: 'Species, seasons and ranges',
      body: "Names and codes follow eBird. Months and ranges are computed from BirdNET's range model (CC BY-NC-SA 4.0), which is built on eBird checklists. Descriptions, habitat groups and the colours of the bird icons were written by an AI model.",
    },
    {
      title: 'Reference sounds',
      body: 'Excerpts of recordings from xeno-canto and Wikimedia Commons, filtered and adjusted in level. The recordist, licence and source appear under each one.',
    },
    {
      title: 'Type and symbols',
      body: 'Asap, by Omnibus-Type (SIL Open Font License 1.1). Material Design Icons, by Pictogrammers (Apache License 2.0).',
    },
  ],
};
