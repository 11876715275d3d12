/** Markup that would run a script or request `origin`, by technique. Scripts set `top.hasRunScript`. */
export function createHostileFragments(origin) {
  const script = `fetch('${origin}/script');top.hasRunScript=true`;
  return {
    'a script': `<script>${script}</script><script src="${origin}/a.js"></script>`,
    'an event handler': `<img src="x" onerror="${script}"><details open ontoggle="${script}"></details>`,
    'a javascript: link': `<a href="javascript:${script}">Open</a>`,
    'a form': `<form action="${origin}/form"><input type="image" src="${origin}/input"><button formaction="${origin}/button">Go</button></form>`,
    'a frame or plugin': `<iframe src="${origin}/frame"></iframe><object data="${origin}/object"></object><embed src="${origin}/embed">`,
    'a head element': `<link rel="stylesheet" href="${origin}/a.css"><base href="${origin}/"><meta http-equiv="refresh" content="0;url=${origin}/refresh">`,
    'an image': `<img src="${origin}/image" srcset="${origin}/srcset 1x"><picture><source srcset="${origin}/source"><img></picture>`,
    'a background attribute': `<table background="${origin}/table"><tr><td>Cell</td></tr></table>`,
    media: `<video poster="${origin}/poster" src="${origin}/video"></video><audio src="${origin}/audio" autoplay></audio>`,
    SVG: `<svg><image href="${origin}/svg"/><style>@import "${origin}/svg.css";</style></svg>`,
    'a CSS import or font': `<style>@import url(${origin}/import.css);@font-face{font-family:f;src:url(${origin}/font)}p{font-family:f}</style>`,
    'a CSS image': `<style>@media screen{p{background:URL( "${origin}/sheet" )}}</style><p style="background-image:url(${origin}/inline)">Text</p>`,
    'an escaped CSS function': `<p style="background:\\75rl(${origin}/escaped)">Text</p>`,
    'CSS image-set': `<p style="background:image-set('${origin}/set' 1x);cursor:url(${origin}/cursor),auto">Text</p>`,
    'a CSS variable': `<p style="--image:url(${origin}/variable);background:var(--image)">Text</p>`,
    'a CSS URL with a space or no end': `<p style="background:url('${origin}/a b')">Text</p><p style="background:url(${origin}/open">Text</p>`,
    'a CSS comment that hides a closing tag': `<style>p{color:red</**//style><img src=x onerror=top.hasRunScript=true>}</style>`,
    noscript: `<noscript><p title="</noscript><img src=${origin}/noscript>"></noscript>`,
  };
}

export function createHostileHtml(origin) {
  return `<p>Hello</p>${Object.values(createHostileFragments(origin)).join('')}`;
}
