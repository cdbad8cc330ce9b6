name: Bisacodyl
ingredients: [bisacodyl]
route: oral
class: Stimulant laxative
category: stomach
otherNames: []
brands: [Dulcolax, Correctol, Ex-Lax Ultra, Bisalax, Fleet Bisacodyl, Carter's Little Pills, Bisac-Evac]
setId: null
isOverTheCounter: true
uses: Relieves short-term constipation, usually overnight.
dosage: Take the number of tablets that the pack gives, generally at bedtime. Swallow them whole, because the coating protects your stomach.
interactions: Antacids can dissolve the coating early, so keep them an hour apart. Overuse with water tablets or steroids can lower potassium.
warnings: Cramps are common. Do not take it for severe belly pain or with vomiting. See a doctor for bleeding or if you still need it after a week.
pregnancy: Little is absorbed. Midwives usually suggest fibre or lactulose before it.
breastfeeding: It has not been detected in breast milk.
pregnancyRisk: low
breastfeedingRisk: low
food: Leave an hour between the tablets and milk.
