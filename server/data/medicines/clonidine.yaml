name: Clonidine
ingredients: [clonidine]
route: oral
class: Centrally acting blood pressure medicine
category: heart
otherNames: []
brands: [Catapres, Kapvay, Dixarit, Nexiclon XR, Onyda XR, Arkamin, Javadin]
setId: 00c6d67a-bb11-4884-9eeb-4e1b8701a08b
uses: Lowers high blood pressure. Slow-release forms are used for ADHD.
dosage: For blood pressure, adults start on 0.1 mg morning and bedtime. It can be raised weekly, and most take 0.2 to 0.6 mg a day in all.
doseFacts:
  - { label: Starting dose, value: 0.1 mg }
  - { label: How often, value: Twice a day }
interactions: Beta blockers, digoxin, verapamil and diltiazem can slow the pulse too far, and beta blockers worsen the rebound on stopping. Tricyclic antidepressants weaken it; sedatives add to sleepiness.
warnings: Missing doses or stopping suddenly can send blood pressure dangerously high, so do not run out. Dry mouth and drowsiness are common. Keep it well away from children.
pregnancy: Human studies are inadequate, so it is used only when clearly needed.
breastfeeding: It passes into milk and may make a baby drowsy or floppy.
pregnancyRisk: unknown
breastfeedingRisk: caution
alcohol: It increases the sedating effect of alcohol.
cautionWith: [kidney_disease, heart_disease]
