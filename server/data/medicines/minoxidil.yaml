name: Minoxidil
ingredients: [minoxidil]
route: oral
class: Strong artery-widening medicine
category: heart
otherNames: []
brands: [Loniten]
setId: 0b4fc036-9497-442b-b629-c4b386932789
boxedWarning: It can cause fluid to collect around the heart and can worsen angina. For blood pressure it is a last resort, normally given with a beta blocker and a water tablet.
uses: Lowers severe blood pressure that other medicines have not controlled. Much smaller doses are sometimes prescribed for hair loss.
dosage: For blood pressure, people over 12 start on 5 mg once a day and usually need 10 to 40 mg a day. These amounts do not apply to hair loss.
doseFacts:
  - { label: Blood pressure start, value: 5 mg a day }
interactions: Other blood pressure medicines add to its effect, and guanethidine can cause severe faintness with it.
warnings: Weigh yourself regularly. Report quick weight gain, swelling or a faster pulse, and get emergency care for chest pain or breathlessness. Extra hair on the face and body is common. It must not be used with a phaeochromocytoma.
pregnancy: It has not been studied properly, and exposed babies have been born with excess hair.
breastfeeding: It reaches milk, and the label says nursing mothers should not take it.
pregnancyRisk: caution
breastfeedingRisk: avoid
cautionWith: [heart_failure, heart_disease, kidney_disease]
