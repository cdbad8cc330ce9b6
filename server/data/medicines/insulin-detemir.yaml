name: Insulin detemir
ingredients: [insulin detemir]
route: injection
class: Long-acting insulin
category: diabetes
otherNames: [detemir]
brands: [Levemir]
setId: 82192527-99aa-4b53-8ce9-9173668d309c
uses: Keeps blood sugar steady between meals and overnight in adults and children with diabetes.
dosage: It is injected under the skin once or twice a day, in the units your diabetes team has set. Test more often after any change of dose, brand or injection site.
interactions: ACE inhibitors, fibrates, sulfa antibiotics and other diabetes medicines make lows more likely. Steroids and olanzapine raise sugar, and beta blockers dull the warning signs.
warnings: Low blood sugar can be life-threatening, so treat sweating, trembling or confusion straight away. Take care not to muddle it with your mealtime pen. It does not treat ketoacidosis. Wait until a low has been corrected before injecting, and keep your pen to yourself.
pregnancy: It is one of the best-studied long-acting insulins in pregnancy.
breastfeeding: Safe to continue; keep a snack to hand, as feeding can lower your sugar.
pregnancyRisk: low
breastfeedingRisk: low
alcohol: Alcohol makes night-time lows more likely.
cautionWith: [kidney_disease, liver_disease]
