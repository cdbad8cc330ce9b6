NITRATES: [nitroglycerin, isosorbide, isosorbide dinitrate, isosorbide mononitrate, nitroprusside]

PDE5_INHIBITORS: [sildenafil, tadalafil, vardenafil, avanafil]

ANTIARRHYTHMICS:
  - amiodarone
  - disopyramide
  - dofetilide
  - dronedarone
  - flecainide
  - ibutilide
  - procainamide
  - propafenone
  - quinidine
  - sotalol

STATINS: [atorvastatin, simvastatin, rosuvastatin, fluvastatin, lovastatin, pitavastatin, pravastatin]

FIBRATES: [fenofibrate, gemfibrozil, fenofibric acid]

BILE_ACID_BINDERS: [cholestyramine resin, cholestyramine, colesevelam, colestipol]

DIRECT_ANTICOAGULANTS: [apixaban, rivaroxaban, dabigatran etexilate, edoxaban]

HEPARINS: [heparin, enoxaparin, dalteparin, tinzaparin]

ANTICOAGULANTS: [warfarin, DIRECT_ANTICOAGULANTS, HEPARINS, argatroban, bivalirudin, fondaparinux]

P2Y12_INHIBITORS: [clopidogrel, prasugrel, ticagrelor, ticlopidine, cangrelor]

OTHER_ANTIPLATELETS: [anagrelide, cilostazol, dipyridamole, eptifibatide, tirofiban, vorapaxar]

THROMBOLYTICS: [alteplase, reteplase, tenecteplase]
