// The demo clinic's disorders, each with a quiz, an exercise and an article. The text is model-written sample data.

import type { TSeedQuestion } from '@/dev/seed/clinicSeed';
import type { TFieldsInput } from '@/domain/tables';

export interface IDemoTopic {
    disorder: TFieldsInput<'disorders'>;
    quiz: { title: string; questions: TSeedQuestion[] };
    exercise: { title: string; steps: string[] };
    article: { title: string; articleMarkdown: string };
}

export type TDemoTopicKey = 'anxiety' | 'insomnia' | 'diabetes' | 'backPain';

export const DEMO_TOPICS: Record<TDemoTopicKey, IDemoTopic> = {
    anxiety: {
        disorder: {
            name: 'Generalized anxiety',
            category: 'Anxiety',
            code: 'F41.1',
            symptomTags: ['Worry', 'Muscle tension', 'Poor sleep'],
            causes: 'Family history, long periods of stress and past experiences all play a part.',
            symptoms: 'Worry that is hard to control on most days, with restlessness, tension and poor sleep.',
            treatment: 'Cognitive behavioral therapy, regular activity and, for some people, medicine.',
        },
        quiz: {
            title: 'Understanding worry',
            questions: [
                {
                    prompt: 'What tends to happen when you keep avoiding what worries you?',
                    options: ['The worry fades for good', 'The worry grows over time', 'Nothing changes'],
                    correctIndex: 1,
                    reason: 'Avoiding brings quick relief, but you never get to learn that you can cope.',
                },
                {
                    prompt: 'Which way of breathing helps your body calm down?',
                    options: ['Slow, with a long breath out', 'Fast and deep', 'Holding your breath'],
                    correctIndex: 0,
                    reason: 'A slow breath out helps your heart rate settle.',
                },
                {
                    prompt: 'Which drink can make anxiety feel worse?',
                    options: ['Water', 'Milk', 'Coffee'],
                    correctIndex: 2,
                    reason: 'Caffeine can cause a racing heart and shaky hands.',
                },
                {
                    prompt: 'You feel better and want to stop your medicine. What comes first?',
                    options: ['Stop it today', 'Talk with your prescriber', 'Skip every other dose'],
                    correctIndex: 1,
                    reason: 'Stopping suddenly can make you feel unwell, so plan it together.',
                },
            ],
        },
        exercise: {
            title: 'Two minutes of slow breathing',
            steps: [
                'Sit with both feet on the floor.',
                'Breathe in through your nose for a count of four.',
                'Breathe out gently for a count of six.',
                'Repeat for two minutes.',
            ],
        },
        article: {
            title: 'Setting a worry time',
            articleMarkdown:
                '## Give worry its own time\n\nChoose 15 minutes each day, well before bed.\n\n' +
                '1. When a worry comes up, write it down.\n2. Go back to what you were doing.\n' +
                '3. At worry time, read your list and pick one small step.',
        },
    },
    insomnia: {
        disorder: {
            name: 'Insomnia',
            category: 'Sleep',
            code: 'G47.00',
            symptomTags: ['Poor sleep', 'Tiredness'],
            causes: 'Stress, pain or shift work can start it. Long hours awake in bed can keep it going.',
            symptoms: 'Trouble falling or staying asleep, and tiredness during the day.',
            treatment: 'Cognitive behavioral therapy for insomnia, with a steady time to get up.',
        },
        quiz: {
            title: 'Habits for better sleep',
            questions: [
                {
                    prompt: 'You have been awake in bed for a long while. What helps?',
                    options: ['Get up and do something quiet', 'Try harder to sleep', 'Check the time'],
                    correctIndex: 0,
                    reason: 'Going back to bed only when sleepy links your bed with sleep.',
                },
                {
                    prompt: 'When should you get up after a bad night?',
                    options: ['As late as you can', 'At your usual time'],
                    correctIndex: 1,
                    reason: 'A steady time to get up sets your body clock.',
                },
                {
                    prompt: 'What does alcohol do to your sleep?',
                    options: ['It deepens it all night', 'Nothing', 'It breaks it up later in the night'],
                    correctIndex: 2,
                    reason: 'You may fall asleep sooner, but you wake more often.',
                },
            ],
        },
        exercise: {
            title: 'Plan your evening wind-down',
            steps: [
                'Pick a time to get up every day.',
                'Choose a place for your phone, away from the bed.',
                'Choose one quiet thing to do before bed.',
            ],
        },
        article: {
            title: 'Keeping a sleep diary',
            articleMarkdown:
                '## Each morning, write down\n\n- When you went to bed\n- About how long you were awake\n' +
                '- When you got up\n\nA guess is good enough. Bring the diary to your next visit.',
        },
    },
    diabetes: {
        disorder: {
            name: 'Type 2 diabetes',
            category: 'Long-term conditions',
            code: 'E11.9',
            symptomTags: ['Thirst', 'Tiredness'],
            causes: 'The body responds less to insulin, and over time makes less of it.',
            symptoms: 'Often none at first. Later, thirst, frequent urination, tiredness and blurred vision.',
            treatment: 'Balanced meals, activity, medicine, and regular checks of the eyes, feet and kidneys.',
        },
        quiz: {
            title: 'Living with type 2 diabetes',
            questions: [
                {
                    prompt: 'Which food raises blood sugar the most?',
                    options: ['Eggs', 'White rice', 'Spinach'],
                    correctIndex: 1,
                    reason: 'Your body turns starch into sugar.',
                },
                {
                    prompt: 'How often should you check your feet?',
                    options: ['Every day', 'Once a month', 'Only when they hurt'],
                    correctIndex: 0,
                    reason: 'Diabetes can dull feeling, so a sore may not hurt.',
                },
                {
                    prompt: 'What does the A1C test show?',
                    options: ['Your blood pressure', "Today's blood sugar", 'Your blood sugar over about 3 months'],
                    correctIndex: 2,
                    reason: 'It is an average, so one meal does not change it.',
                },
            ],
        },
        exercise: {
            title: 'Daily foot check',
            steps: ['Sit in good light.', 'Look at the top and sole of each foot.', 'Check between your toes.'],
        },
        article: {
            title: 'Building a balanced plate',
            articleMarkdown:
                '## Divide your plate\n\n- **Half:** vegetables such as greens or peppers\n' +
                '- **A quarter:** fish, chicken, eggs or tofu\n- **A quarter:** rice, bread, pasta or potato',
        },
    },
    backPain: {
        disorder: {
            name: 'Low back pain',
            category: 'Muscles and joints',
            code: 'M54.50',
            symptomTags: ['Pain', 'Muscle tension'],
            causes: 'Usually a strain or a sensitive back, with no serious damage.',
            symptoms: 'An ache or stiffness in the lower back that changes with position and movement.',
            treatment: 'Staying active, gentle exercise, heat and physical therapy.',
        },
        quiz: {
            title: 'Moving with back pain',
            questions: [
                {
                    prompt: 'What helps most back pain get better?',
                    options: ['A week in bed', 'Gentle movement every day'],
                    correctIndex: 1,
                    reason: 'Long rest makes the back stiffer and weaker.',
                },
                {
                    prompt: 'Which of these needs emergency care?',
                    options: ['New loss of bladder control', 'Morning stiffness', 'Soreness after a walk'],
                    correctIndex: 0,
                    reason: 'It can mean that nerves in the spine are under pressure.',
                },
            ],
        },
        exercise: {
            title: 'Morning knee rolls',
            steps: ['Lie on your back with your knees bent.', 'Roll both knees slowly from side to side, ten times.'],
        },
        article: {
            title: 'Getting through a flare-up',
            articleMarkdown:
                '## On a bad day\n\nTake short walks, change position often and try a warm pack.\n\n' +
                'Get emergency care for new leg weakness, numbness between your legs, or loss of bladder control.',
        },
    },
};
