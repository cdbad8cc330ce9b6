name: Insulin isophane with regular insulin
ingredients: [insulin isophane, 'insulin, regular, human']
route: injection
class: Premixed human insulin
category: diabetes
otherNames: [biphasic isophane insulin, insulin 70/30, premixed insulin]
brands: [Humulin 70/30, Novolin 70/30, Humulin M3, Mixtard, Insuman Comb, Huminsulin 30/70]
setId: null
uses: Gives mealtime and background insulin in one injection for people with diabetes.
dosage: Mix gently until evenly cloudy and inject under the skin about half an hour before a meal, usually breakfast and dinner. Use the units your diabetes team has given you.
interactions: Lows are more likely with other diabetes medicines and harder to spot with beta blockers. A course of steroids can raise your needs a good deal.
warnings: You must eat after each dose and keep meals regular, or blood sugar can fall dangerously. Carry glucose, and do not swap to a different mix without advice. It must not be injected while your sugar is low.
pregnancy: Human insulin is safe for the baby, though your team may suggest separate insulins for finer control.
breastfeeding: You can breastfeed on it. Test more often while feeding patterns settle.
pregnancyRisk: low
breastfeedingRisk: low
alcohol: Drinking can cause lows many hours later.
cautionWith: [kidney_disease, liver_disease]
