import type { Suggestion } from '../../suggestions';

export const suggestions = {
  suggestions: {
    heading: 'Or tap some common chores',
    show: 'Suggest chores',
    done: 'Finish',
    titles: {
      dishes: 'Wash up',
      dinner: 'Cook dinner',
      worktops: 'Wipe the worktops',
      tidy: 'Tidy up',
      pet: 'Feed the pet',
      bins: 'Take out the bins',
      recycling: 'Put out the recycling',
      laundry: 'Laundry',
      vacuum: 'Vacuum',
      mop: 'Mop the floors',
      bathroom: 'Clean the bathroom',
      shop: 'Food shop',
      meals: 'Plan meals',
      plants: 'Water the plants',
      towels: 'Change the towels',
      sheets: 'Change the sheets',
      dust: 'Dust',
      fridge: 'Clean the fridge',
      oven: 'Clean the oven',
      alarms: 'Test smoke alarms',
    } satisfies Record<Suggestion, string>,
  },
};
