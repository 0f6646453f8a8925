import {
  hasDropPoint,
  type PointName,
  type ProofType,
  type Step,
  type StepDefinition,
  type StepTemplateId,
  type TaskType,
} from './task';

export const MAX_STEP_COUNT = 20;

/** A free-text step, which the worker does on arrival at `point`. */
export interface CustomStep {
  text: string;
  point: PointName;
}

interface PointTemplate {
  point: PointName;
  arrival: StepTemplateId;
  actions: StepTemplateId[];
}

const DROP_TEMPLATE: PointTemplate = {
  point: 'drop',
  arrival: 'go_to_drop',
  actions: ['hand_over'],
};

const TEMPLATES: Record<TaskType, PointTemplate[]> = {
  delivery: [
    { point: 'pickup', arrival: 'go_to_pickup', actions: ['collect_parcel'] },
    DROP_TEMPLATE,
  ],
  pickup_drop: [
    { point: 'pickup', arrival: 'go_to_pickup', actions: ['collect_item'] },
    DROP_TEMPLATE,
  ],
  buy_deliver: [
    { point: 'pickup', arrival: 'go_to_shop', actions: ['collect_prepaid_order'] },
    DROP_TEMPLATE,
  ],
  queue: [{ point: 'pickup', arrival: 'go_to_location', actions: ['join_queue', 'wait_for_turn'] }],
  photo: [{ point: 'pickup', arrival: 'go_to_location', actions: [] }],
};

function defineStepsAtPoint(template: PointTemplate, customSteps: CustomStep[]): StepDefinition[] {
  const { point, arrival, actions } = template;
  return [
    { kind: 'arrive', point, isCustom: false, text: arrival },
    ...customSteps
      .filter((step) => step.point === point)
      .map(({ text }): StepDefinition => ({ kind: 'action', point, isCustom: true, text })),
    ...actions.map((text): StepDefinition => ({ kind: 'action', point, isCustom: false, text })),
  ];
}

/** Returns the template steps of `type` merged with `customSteps`. The last step is the proof. */
export function buildSteps(
  type: TaskType,
  proofType: ProofType,
  customSteps: CustomStep[],
): Step[] {
  const proofStep: StepDefinition = {
    kind: 'proof',
    point: hasDropPoint(type) ? 'drop' : 'pickup',
    isCustom: false,
    text: proofType === 'photo' ? 'take_photo' : 'enter_code',
  };
  return TEMPLATES[type]
    .flatMap((template) => defineStepsAtPoint(template, customSteps))
    .concat(proofStep)
    .map((definition, index) => ({ ...definition, index, doneAt: null, receivedAt: null }));
}

/** Returns the first step that is not done, or null. */
export function getCurrentStep(steps: Step[]): Step | null {
  return steps.find((step) => step.doneAt === null) ?? null;
}
