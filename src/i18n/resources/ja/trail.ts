export const trail = {
    idle: '登山者が登り口で出発を待っています',
    climbing: '登山者が{{steps}} mのうち{{stepsTaken}} mまで登りました',
    paused: '登山者が{{steps}} mのうち{{stepsTaken}} mの地点で立ち止まっています',
    resting: '登山者が登り終えて、テントのそばで休んでいます',
};
