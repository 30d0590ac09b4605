import * as THREE from 'three';
import { RoomEnvironment } from 'three/addons/environments/RoomEnvironment.js';
import { FullScreenQuad } from 'three/addons/postprocessing/Pass.js';
import { CAMERA_HEIGHT } from './layout';
import { createPumps } from './pumps';
import { createRoom } from './room';
import { createSwitchboard } from './switchboard';

const IMAGE_WIDTH = 4096;
const CUBE_FACE_SIZE = 1792;

const vertexShader = `
  varying vec2 imagePosition;
  void main() {
    imagePosition = uv;
    gl_Position = vec4(position, 1.0);
  }`;

// Averages four samples of the cube map for each pixel of the equirectangular image.
const fragmentShader = `
  uniform samplerCube cubeMap;
  varying vec2 imagePosition;
  vec4 sampleAt(float x, float y) {
    vec2 offset = vec2(x, y) * fwidth(imagePosition);
    vec2 angles = (imagePosition + offset - 0.5) * radians(vec2(360.0, 180.0));
    vec2 heading = vec2(sin(angles.x), -cos(angles.x)) * cos(angles.y);
    return textureCube(cubeMap, vec3(heading.x, sin(angles.y), heading.y));
  }
  void main() {
    gl_FragColor = (sampleAt(0.15, 0.4) + sampleAt(0.4, -0.15) + sampleAt(-0.15, -0.4) + sampleAt(-0.4, 0.15)) / 4.0;
    #include <tonemapping_fragment>
    #include <colorspace_fragment>
  }`;

const renderer = new THREE.WebGLRenderer({ preserveDrawingBuffer: true });
renderer.setSize(IMAGE_WIDTH, IMAGE_WIDTH / 2);
renderer.shadowMap.enabled = true;
renderer.toneMapping = THREE.ACESFilmicToneMapping;

const scene = new THREE.Scene().add(
  ...createRoom(),
  ...createPumps(),
  ...createSwitchboard(),
);
scene.traverse(object => {
  object.castShadow = true;
  object.receiveShadow = true;
});
scene.add(new THREE.HemisphereLight('#e8f0ff', '#e2e4e6', 0.65));
scene.environment = new THREE.PMREMGenerator(renderer).fromScene(
  new RoomEnvironment(),
  0.04,
).texture;
scene.environmentIntensity = 0.22;

const cubeTarget = new THREE.WebGLCubeRenderTarget(CUBE_FACE_SIZE, {
  type: THREE.HalfFloatType,
});
const camera = new THREE.CubeCamera(0.1, 20, cubeTarget);
camera.position.y = CAMERA_HEIGHT;
camera.update(renderer, scene);

const uniforms = { cubeMap: { value: cubeTarget.texture } };
new FullScreenQuad(
  new THREE.ShaderMaterial({ uniforms, vertexShader, fragmentShader }),
).render(renderer);
document.body.append(renderer.domElement);
