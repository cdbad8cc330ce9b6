name: Amiodarone
ingredients: [amiodarone]
route: oral
class: Heart rhythm medicine
category: heart
otherNames: []
brands: [Cordarone, Pacerone, Cordarone X, Aratac, Atlansil, Ancoron]
setId: 51a88e8e-da02-4b97-9e7e-442fbffd908d
boxedWarning: It can cause fatal lung or liver damage and can make a heart rhythm worse. It is kept for life-threatening rhythms, started in hospital and followed with regular tests.
uses: Controls dangerous fast heart rhythms when other medicines have failed or cannot be taken.
dosage: A specialist starts with 800 to 1600 mg a day, usually for 1 to 3 weeks. That falls to 600 to 800 mg a day for a month and then typically to 400 mg; your own dose may be lower. Take it the same way each day, with meals or without.
interactions: It strengthens warfarin, digoxin and several statins. Beta blockers, verapamil, diltiazem and sofosbuvir can slow the heart too much, and some antibiotics and antidepressants add to the rhythm risk. Interactions last for weeks or months after the last dose.
warnings: It is not for people allergic to iodine, or with heart block or a very slow pulse and no pacemaker. Get prompt care for a new cough, breathlessness, yellow skin, fainting or any change in sight. It can make the thyroid overactive or underactive. Skin burns easily, so cover up in the sun.
pregnancy: It can affect the baby's thyroid, heart rate and growth. An untreated rhythm is dangerous too, so speak to your heart specialist straight away.
breastfeeding: Not advised. A large share can reach the milk, and babies have had a slow pulse or an underactive thyroid.
pregnancyRisk: avoid
breastfeedingRisk: avoid
food: Avoid grapefruit juice, which raises the amount in your blood.
cautionWith: [thyroid_disease, liver_disease]
